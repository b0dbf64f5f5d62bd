import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { Text } from '../../../components/atoms/Text';
import { ListSkeleton } from '../../../components/molecules/ListSkeleton';
import { ErrorState } from '../../../components/organisms/ErrorState';
import { Screen } from '../../../components/templates/Screen';
import { useExamCatalog } from '../../../hooks/useExamCatalog';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useSaveExams } from '../../../hooks/useSaveExams';
import { QueryFallback } from '../../common/QueryFallback';
import { ExamCatalog, type ExamSelections } from './components/ExamCatalog';
import { FirstRunHeading } from './components/FirstRunHeading';

/** The first-run form is the root screen of an account without exams, so it has no way back. */
export function ExamPickerScreen({ isFirstRun = false }: { isFirstRun?: boolean }): ReactElement {
  const { t } = useTranslation('exams', { keyPrefix: 'picker' });
  const navigation = useRootNavigation();
  const catalogQuery = useExamCatalog();
  const { saveExams, isSaving } = useSaveExams(isFirstRun);
  const [selections, setSelections] = useState<ExamSelections>(new Map());
  const exams = catalogQuery.data;
  const headerProps = isFirstRun ? {} : { title: t('title'), onBack: navigation.goBack };
  const saveButton = (
    <Button
      label={t('save', { count: selections.size })}
      isDisabled={selections.size === 0}
      isLoading={isSaving}
      onPress={() => saveExams([...selections.values()])}
    />
  );

  function renderCatalog(): ReactElement {
    if (!exams) {
      return <QueryFallback query={catalogQuery} skeleton={<ListSkeleton rowCount={6} />} />;
    }
    if (exams.length === 0) {
      return (
        <ErrorState
          illustration="empty"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          onRetry={() => void catalogQuery.refetch()}
          isRetrying={catalogQuery.isFetching}
        />
      );
    }
    return <ExamCatalog exams={exams} selections={selections} onChange={setSelections} />;
  }

  return (
    <Screen {...headerProps} footer={exams?.length ? saveButton : null}>
      {isFirstRun ? <FirstRunHeading /> : <Text tone="muted">{t('subtitle')}</Text>}
      {renderCatalog()}
    </Screen>
  );
}
