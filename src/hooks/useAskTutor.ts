import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import type { Action } from '../components/molecules/Action';
import type { TutorQuestion } from '../services/api/tutorApi';
import { useProGate } from './useProGate';
import { useRootNavigation } from './useRootNavigation';

/** Returns the action that opens the tutor on `question`, or the Paywall for a free learner. */
export function useAskTutor(question: TutorQuestion): Action {
  const { t } = useTranslation('tutor');
  const navigation = useRootNavigation();
  const runIfPro = useProGate();

  return {
    label: t('ask'),
    icon: Sparkles,
    onPress: () => runIfPro('tutor', () => navigation.navigate('TutorChat', { question })),
  };
}
