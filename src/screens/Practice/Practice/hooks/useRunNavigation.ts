import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { countResults } from '../../../../store/practice/runResults';
import { endPractice } from '../../../../store/practice/stepThunks';

/** Ends the run on Android's back action, and leaves the screen once the run has ended. */
export function useRunNavigation(): void {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const hasEnded = useAppSelector(({ practice }) => !practice.run?.step);
  const hasResults = useAppSelector(
    ({ practice: { run } }) => run !== null && countResults(run) > 0,
  );

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        dispatch(endPractice());
        return true;
      });
      return () => subscription.remove();
    }, [dispatch]),
  );

  useFocusEffect(
    useCallback(() => {
      if (!hasEnded) {
        return;
      }
      if (hasResults) {
        navigation.replace('SessionSummary');
      } else {
        navigation.goBack();
      }
    }, [hasEnded, hasResults, navigation]),
  );
}
