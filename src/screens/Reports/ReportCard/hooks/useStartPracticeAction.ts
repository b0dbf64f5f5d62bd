import { useTranslation } from 'react-i18next';

import type { Action } from '../../../../components/molecules/Action';
import { useStartPractice } from '../../../../hooks/useStartPractice';
import { startAdaptivePractice } from '../../../../store/practice/adaptiveThunks';

/** The action of a view that has no answers to show. */
export function useStartPracticeAction(): Action {
  const { t } = useTranslation('reports');
  const { startPractice, isStarting } = useStartPractice();
  return {
    label: t('startPractice'),
    isLoading: isStarting,
    onPress: () => startPractice(startAdaptivePractice()),
  };
}
