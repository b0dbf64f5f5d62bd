import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/atoms/Button';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { undoLastGrade } from '../../../../store/practice/gradeThunks';

/** Reopens the run of `sessionId` on the flashcard whose grade ended it. */
export function UndoGradeButton({ sessionId }: { sessionId: string }): ReactElement | null {
  const { t } = useTranslation('practice');
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const canUndo = useAppSelector(
    ({ practice: { run } }) => run?.sessionId === sessionId && run.gradeUndo !== null,
  );
  if (!canUndo) {
    return null;
  }

  function undoGrade(): void {
    dispatch(undoLastGrade());
    navigation.replace('Practice');
  }

  return (
    <Button
      isCompact
      variant="outline"
      icon={Undo2}
      label={t('flashcard.undo')}
      onPress={undoGrade}
    />
  );
}
