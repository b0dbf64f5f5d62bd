import type { ReactElement } from 'react';

import { ScreenFrame } from '../../../components/templates/ScreenFrame';
import { useAppSelector } from '../../../hooks/useStore';
import { selectPracticeRun } from '../../../store/practice/selectors';
import { FlashcardStepView } from './components/FlashcardStepView';
import { PracticeHeader } from './components/PracticeHeader';
import { QuestionStepView } from './components/QuestionStepView';
import { useRunNavigation } from './hooks/useRunNavigation';

function CurrentStep(): ReactElement {
  const step = useAppSelector(state => selectPracticeRun(state)?.step);
  return (
    <>
      {step && <PracticeHeader item={step.type === 'question' ? step.item : null} />}
      {step?.type === 'question' && <QuestionStepView step={step} />}
      {step?.type === 'flashcard' && <FlashcardStepView key={step.id} step={step} />}
    </>
  );
}

export function PracticeScreen(): ReactElement {
  useRunNavigation();
  return (
    <ScreenFrame>
      <CurrentStep />
    </ScreenFrame>
  );
}
