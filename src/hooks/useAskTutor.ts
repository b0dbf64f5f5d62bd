import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import type { Action } from '../components/molecules/Action';
import type { TutorQuestion } from '../services/api/tutorApi';
import { selectIsPro } from '../store/account/selectors';
import { useProGate } from './useProGate';
import { useRootNavigation } from './useRootNavigation';
import { useAppSelector } from './useStore';

/** Returns the action that opens the tutor on `question`, or the Paywall for a free learner. */
export function useAskTutor(question: TutorQuestion): Action {
  const { t } = useTranslation('tutor');
  const navigation = useRootNavigation();
  const runIfPro = useProGate();
  const isPro = useAppSelector(selectIsPro);

  return {
    label: t('ask'),
    icon: isPro ? Sparkles : Lock,
    onPress: () => runIfPro('tutor', () => navigation.navigate('TutorChat', { question })),
  };
}
