import type { ReactElement } from 'react';

import { Button } from '../../../components/atoms/Button';
import { useAskTutor } from '../../../hooks/useAskTutor';
import type { TutorQuestion } from '../../../services/api/tutorApi';

/** Fills its share of a `Row`. */
export function AskTutorButton({ item, answer }: TutorQuestion): ReactElement {
  const askTutorAction = useAskTutor({ item, answer });

  return <Button {...askTutorAction} isFlexible variant="tutor" />;
}
