import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/atoms/Button';
import { Row } from '../../../../components/atoms/Row';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { isPermanentRefusal } from '../../../../services/api/apiError';
import { StatusButton } from '../../components/StatusButton';
import type { ImportFlow } from '../hooks/useImportFlow';

export function ImportActions({ flow }: { flow: ImportFlow }): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useRootNavigation();
  const { step } = flow;

  if (step.name === 'checking') {
    return <Button label={t('common:cancel')} variant="outline" onPress={flow.resetFlow} />;
  }
  if (step.name === 'refused' && !isPermanentRefusal(step.error)) {
    return <Button label={t('common:retry')} onPress={() => flow.checkFile(step.file)} />;
  }
  if (step.name === 'preview' && step.result.changes.length > 0) {
    const count = step.result.createdCount + step.result.updatedCount;
    return (
      <Button
        label={t('transfer.import', { count })}
        isLoading={flow.isImporting}
        onPress={() => flow.importFile(step.file, step.result)}
      />
    );
  }
  if (step.name === 'done') {
    const { draftIds } = step.result;
    return (
      <>
        {draftIds.length > 0 && (
          <Row>
            <StatusButton
              itemIds={draftIds}
              status="published"
              label={t('transfer.publishDrafts', { count: draftIds.length })}
              onChanged={navigation.goBack}
            />
          </Row>
        )}
        <Button label={t('common:done')} variant="outline" onPress={navigation.goBack} />
      </>
    );
  }
  return (
    <Button
      label={t(step.name === 'start' ? 'transfer.pickFile' : 'transfer.pickAnotherFile')}
      icon={FileUp}
      onPress={flow.pickFile}
    />
  );
}
