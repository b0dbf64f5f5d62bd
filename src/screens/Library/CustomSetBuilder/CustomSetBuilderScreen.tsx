import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CUSTOM_SET_NAME_LENGTH } from '../../../../engine/src/index.ts';
import { Button } from '../../../components/atoms/Button';
import { Row } from '../../../components/atoms/Row';
import { Stack } from '../../../components/atoms/Stack';
import { useToast } from '../../../components/organisms/toast/useToast';
import { Screen } from '../../../components/templates/Screen';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useStartPractice } from '../../../hooks/useStartPractice';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { RouteProps } from '../../../navigation/types';
import { deleteCustomSet, saveCustomSet } from '../../../store/customSets/thunks';
import { selectActiveExam } from '../../../store/exams/selectors';
import { startCustomSet } from '../../../store/practice/queueThunks';
import { DeleteButton } from '../components/DeleteButton';
import { RequiredTextField } from '../components/RequiredTextField';
import { useRecordId } from '../hooks/useRecordId';
import { DomainField } from './components/DomainField';
import { FormatCard } from './components/FormatCard';
import { MatchSummary } from './components/MatchSummary';
import { SourceField } from './components/SourceField';
import { type CustomSetValues, useCustomSetForm } from './hooks/useCustomSetForm';
import { useMatchCounter } from './hooks/useMatchCounter';

export function CustomSetBuilderScreen({
  navigation,
  route,
}: RouteProps<'CustomSetBuilder'>): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { startPractice, isStarting } = useStartPractice({ shouldReplaceScreen: true });
  const customSetId = useRecordId(route.params.customSetId);
  const exam = useAppSelector(selectActiveExam);
  const savedSet = useAppSelector(state => state.customSets[customSetId]);
  const { control, formState, handleSubmit, reset } = useCustomSetForm(exam, savedSet);
  const { discardDialog, leaveScreen } = useDiscardGuard(formState.isDirty);
  const countMatches = useMatchCounter(control);
  const matchCount = countMatches();

  function saveValues(values: CustomSetValues): void {
    dispatch(saveCustomSet({ ...values, examId: exam.id }, customSetId));
    reset(values);
  }

  const saveAndLeave = handleSubmit(values => {
    saveValues(values);
    showToast({ tone: 'success', message: t('builder.saved') });
    leaveScreen();
  });

  const saveAndStart = handleSubmit(values => {
    saveValues(values);
    startPractice(startCustomSet(values));
  });

  function deleteAndLeave(): void {
    dispatch(deleteCustomSet(customSetId));
    showToast({ message: t('builder.deleted') });
    leaveScreen();
  }

  return (
    <Screen
      title={t(route.params.customSetId ? 'builder.editTitle' : 'builder.createTitle')}
      onBack={navigation.goBack}
      actions={
        route.params.customSetId && (
          <DeleteButton
            label={t('builder.delete')}
            confirmationTitle={t('builder.deleteTitle')}
            confirmationMessage={t('builder.deleteMessage')}
            onDelete={deleteAndLeave}
          />
        )
      }
      overlay={discardDialog}
      footer={
        <>
          <MatchSummary control={control} matchCount={matchCount} />
          <Row>
            <Button
              variant="outline"
              label={t('common:save')}
              isDisabled={isStarting}
              onPress={saveAndLeave}
            />
            <Button
              isFlexible
              label={t('builder.saveAndStart')}
              isDisabled={matchCount === 0}
              isLoading={isStarting}
              onPress={saveAndStart}
            />
          </Row>
        </>
      }
    >
      <Stack gap="lg">
        <RequiredTextField
          control={control}
          name="name"
          label={t('builder.name')}
          placeholder={t('builder.namePlaceholder')}
          requiredMessage={t('builder.nameRequired')}
          characterLimit={MAX_CUSTOM_SET_NAME_LENGTH}
        />
        <FormatCard control={control} />
        <SourceField control={control} />
        <DomainField control={control} />
      </Stack>
    </Screen>
  );
}
