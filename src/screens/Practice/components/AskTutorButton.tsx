import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Answer } from '../../../../engine/src/index.ts';
import { Button } from '../../../components/atoms/Button';
import { useProGate } from '../../../hooks/useProGate';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Item } from '../../../services/api/types';

interface AskTutorButtonProps {
  item: Item;
  answer: Answer | null;
}

/** Fills its share of a `Row`. */
export function AskTutorButton({ item, answer }: AskTutorButtonProps): ReactElement {
  const { t } = useTranslation('practice');
  const navigation = useRootNavigation();
  const requirePro = useProGate();
  const openTutor = (): void => navigation.navigate('TutorChat', { question: { item, answer } });
  return (
    <Button
      isFlexible
      variant="tutor"
      icon={Sparkles}
      label={t('actions.askTutor')}
      onPress={() => requirePro('tutor', openTutor)}
    />
  );
}
