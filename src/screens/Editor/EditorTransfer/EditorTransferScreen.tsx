import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '../../../components/molecules/ListSkeleton';
import { StateView } from '../../../components/organisms/StateView';
import { Screen } from '../../../components/templates/Screen';
import type { RouteProps } from '../../../navigation/types';
import { FallbackScreen } from '../components/FallbackScreen';
import { getEditorExam, useEditorOverview } from '../hooks/useEditorOverview';
import { FileCard } from './components/FileCard';
import { ImportActions } from './components/ImportActions';
import { ImportCounts } from './components/ImportCounts';
import { ImportPreview } from './components/ImportPreview';
import { ImportRefusal } from './components/ImportRefusal';
import { TransferStart } from './components/TransferStart';
import { useImportFlow } from './hooks/useImportFlow';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export function EditorTransferScreen({
  navigation,
  route,
}: RouteProps<'EditorTransfer'>): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'transfer' });
  const query = useEditorOverview();
  const flow = useImportFlow(query.data?.importLimits.maxFileBytes);
  if (!query.data) {
    return <FallbackScreen title={t('title')} query={query} />;
  }

  const overview = query.data;
  const { step } = flow;
  const { maxRowCount, maxFileBytes } = overview.importLimits;
  const maxMegabytes = maxFileBytes / BYTES_PER_MEGABYTE;
  const examNames =
    'result' in step
      ? step.result.examIds.map(examId => getEditorExam(overview, examId).shortName)
      : [];

  return (
    <Screen
      key={step.name}
      title={t('title')}
      onBack={navigation.goBack}
      footer={<ImportActions flow={flow} />}
    >
      {step.name === 'start' ? (
        <TransferStart
          exam={getEditorExam(overview, route.params.examId)}
          limitsText={t('limits', { maxRowCount, maxMegabytes })}
        />
      ) : (
        <FileCard
          fileName={step.file.fileName}
          statusText={t(`fileStatus.${step.name}`, { exams: examNames.join(', ') })}
          canRemove={!flow.isImporting}
          onRemove={flow.resetFlow}
        />
      )}
      {step.name === 'checking' && <ListSkeleton rowCount={4} hasIcons={false} />}
      {step.name === 'refused' && <ImportRefusal error={step.error} maxMegabytes={maxMegabytes} />}
      {step.name === 'preview' && <ImportPreview result={step.result} />}
      {step.name === 'done' && (
        <>
          <ImportCounts result={step.result} />
          <StateView
            illustration="caughtUp"
            title={t('doneTitle')}
            message={t('doneMessage', { count: step.result.draftIds.length })}
            isCompact
          />
        </>
      )}
    </Screen>
  );
}
