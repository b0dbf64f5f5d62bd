import { useTranslation } from 'react-i18next';

import type { Action } from '../components/molecules/Action';
import { startAdaptivePractice } from '../store/practice/adaptiveThunks';
import { useStartPractice } from './useStartPractice';

/** The action of a view that has no answers to show. */
export function useStartPracticeAction(label?: string): Action {
  const { t } = useTranslation('common');
  const { startPractice, isStarting } = useStartPractice();
  return {
    label: label ?? t('startPractice'),
    isLoading: isStarting,
    onPress: () => startPractice(startAdaptivePractice()),
  };
}
