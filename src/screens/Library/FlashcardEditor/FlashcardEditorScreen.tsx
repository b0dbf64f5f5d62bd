import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { useToast } from '../../../components/organisms/toast/useToast';
import { Screen } from '../../../components/templates/Screen';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { RouteProps } from '../../../navigation/types';
import { selectActiveExam } from '../../../store/exams/selectors';
import { deleteFlashcard, saveFlashcard } from '../../../store/flashcards/thunks';
import { DeleteButton } from '../components/DeleteButton';
import { useRecordId } from '../hooks/useRecordId';
import { FlashcardFields } from './components/FlashcardFields';
import { flashcardSchema, type FlashcardValues } from './flashcardSchema';

export function FlashcardEditorScreen({
  navigation,
  route,
}: RouteProps<'FlashcardEditor'>): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const isEditing = route.params.flashcardId !== undefined;
  const flashcardId = useRecordId(route.params.flashcardId);
  const activeExam = useAppSelector(selectActiveExam);
  const content =
    useAppSelector(state => state.flashcards[flashcardId]) ?? route.params.initialContent;
  const examId = content?.examId ?? activeExam.id;
  const { control, formState, handleSubmit } = useForm<FlashcardValues>({
    resolver: valibotResolver(flashcardSchema),
    defaultValues: {
      front: content?.front ?? '',
      back: content?.back ?? '',
      domainId: content?.domainId ?? null,
    },
  });
  const { discardDialog, leaveScreen } = useDiscardGuard(formState.isDirty);

  const saveAndLeave = handleSubmit(values => {
    dispatch(saveFlashcard({ ...values, examId }, flashcardId));
    showToast({ tone: 'success', message: t('editor.saved') });
    leaveScreen();
  });

  function deleteAndLeave(): void {
    dispatch(deleteFlashcard(flashcardId));
    showToast({ message: t('editor.deleted') });
    leaveScreen();
  }

  return (
    <Screen
      title={t(isEditing ? 'editor.editTitle' : 'editor.createTitle')}
      onBack={navigation.goBack}
      actions={
        isEditing && (
          <DeleteButton
            label={t('editor.delete')}
            confirmationTitle={t('editor.deleteTitle')}
            confirmationMessage={t('editor.deleteMessage')}
            onDelete={deleteAndLeave}
          />
        )
      }
      overlay={discardDialog}
      footer={<Button label={t('common:save')} onPress={saveAndLeave} />}
    >
      <FlashcardFields control={control} examId={examId} />
    </Screen>
  );
}
