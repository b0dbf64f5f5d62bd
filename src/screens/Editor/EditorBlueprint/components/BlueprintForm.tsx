import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/atoms/Button';
import { Callout } from '../../../../components/molecules/Callout';
import { ConfirmDialog } from '../../../../components/organisms/ConfirmDialog';
import { useToast } from '../../../../components/organisms/toast/useToast';
import { Screen } from '../../../../components/templates/Screen';
import { useDiscardGuard } from '../../../../hooks/useDiscardGuard';
import { useErrorHandler } from '../../../../hooks/useErrorHandler';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { getErrorCode } from '../../../../services/api/apiError';
import type { EditorBlueprint } from '../../../../services/api/editorApi';
import type { Exam } from '../../../../services/api/types';
import { useSaveBlueprint } from '../../hooks/useBlueprint';
import {
  type BlueprintValues,
  convertBlueprintToValues,
  convertValuesToBlueprint,
  validateBlueprintValues,
} from '../blueprintValues';
import { BandFields } from './BandFields';
import { WeightFields } from './WeightFields';
import { WeightTotal } from './WeightTotal';

interface BlueprintFormProps {
  exam: Exam;
  /** The latest stored version. The form starts from the first one that it receives. */
  blueprint: EditorBlueprint;
}

export function BlueprintForm({ exam, blueprint }: BlueprintFormProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useRootNavigation();
  const { showToast } = useToast();
  const handleError = useErrorHandler();
  const [initialVersion] = useState(blueprint.version);
  const { control, formState, handleSubmit, trigger } = useForm<BlueprintValues>({
    resolver: validateBlueprintValues,
    defaultValues: convertBlueprintToValues(blueprint),
  });
  const { discardDialog, leaveScreen } = useDiscardGuard(formState.isDirty);
  const saveRequest = useSaveBlueprint(exam.id);

  function saveValues(values: BlueprintValues, version: string): void {
    saveRequest.mutate(
      { ...convertValuesToBlueprint(values), version },
      {
        onSuccess() {
          showToast({ tone: 'success', message: t('blueprint.saved') });
          leaveScreen();
        },
        onError(error) {
          if (getErrorCode(error) !== 'conflict') {
            handleError(error);
          }
        },
      },
    );
  }

  const latestValues = convertBlueprintToValues(blueprint);
  const conflictDialog = (
    <ConfirmDialog
      isOpen={getErrorCode(saveRequest.error) === 'conflict'}
      title={t('conflict.title')}
      message={t('blueprint.conflictMessage', {
        weights: latestValues.domains.map(domain => domain.blueprintWeight).join(', '),
        passThreshold: latestValues.passThreshold,
        bandCuts: latestValues.bandCuts.join(', '),
      })}
      confirmLabel={t('blueprint.replace')}
      onConfirm={handleSubmit(values => saveValues(values, blueprint.version))}
      onCancel={saveRequest.reset}
    />
  );

  return (
    <Screen
      title={t('blueprint.title')}
      subtitle={exam.shortName}
      onBack={navigation.goBack}
      overlay={
        <>
          {discardDialog}
          {conflictDialog}
        </>
      }
      footer={
        <>
          <WeightTotal control={control} />
          <Button
            label={t('common:save')}
            isLoading={saveRequest.isPending}
            onPress={handleSubmit(values => saveValues(values, initialVersion))}
          />
        </>
      }
    >
      <WeightFields control={control} exam={exam} blueprint={blueprint} />
      <BandFields control={control} onEndEditing={() => void trigger('bandCuts')} />
      <Callout message={t('blueprint.notice')} />
    </Screen>
  );
}
