import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Stack } from '../../../../../components/atoms/Stack';
import { SectionHeader } from '../../../../../components/molecules/SectionHeader';
import { CardList } from '../../../../../components/organisms/CardList';
import { StateView } from '../../../../../components/organisms/StateView';
import { TabScrollView } from '../../../../../components/templates/TabScrollView';
import { usePullToRefetch } from '../../../../../hooks/usePullToRefetch';
import { useMockHistory } from '../../../../../hooks/useReports';
import { useRootNavigation } from '../../../../../hooks/useRootNavigation';
import { useAppSelector } from '../../../../../hooks/useStore';
import { selectActiveExam } from '../../../../../store/exams/selectors';
import { useTheme } from '../../../../../theme';
import { QueryFallback } from '../../../../common/QueryFallback';
import { ReportSkeleton } from '../../../components/ReportSkeleton';
import { usePaywallOnRefusal } from '../../hooks/usePaywallOnRefusal';
import { FullMockChart } from './FullMockChart';
import { MockRow } from './MockRow';

export function MocksTab(): ReactElement {
  const { t } = useTranslation('reports', { keyPrefix: 'mocks' });
  const navigation = useRootNavigation();
  const { spacing } = useTheme();
  const exam = useAppSelector(selectActiveExam);
  const query = useMockHistory(exam.id);
  const refreshProps = usePullToRefetch(query.refetch);
  usePaywallOnRefusal(query);
  const mocks = query.data;
  const takeMockAction = {
    label: t('take'),
    onPress: () => navigation.navigate('MockList', undefined, { pop: true }),
  };

  if (!mocks?.length) {
    return (
      <TabScrollView>
        {mocks ? (
          <StateView
            illustration="mock"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={takeMockAction}
          />
        ) : (
          <QueryFallback query={query} skeleton={<ReportSkeleton />} />
        )}
      </TabScrollView>
    );
  }
  return (
    <CardList
      {...refreshProps}
      data={mocks}
      hasTopPadding={false}
      renderItem={({ item: mock }) => <MockRow exam={exam} mock={mock} />}
      ListHeaderComponent={
        <Stack gap="lg" style={{ paddingBottom: spacing.md }}>
          <FullMockChart mocks={mocks} />
          <SectionHeader title={t('reports')} link={takeMockAction} />
        </Stack>
      }
    />
  );
}
