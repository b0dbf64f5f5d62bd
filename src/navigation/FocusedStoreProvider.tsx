import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { Provider as StoreProvider, useStore } from 'react-redux';

import { useRootNavigation } from '../hooks/useRootNavigation';

/**
 * Notifies `children` of store changes only while their screen is focused, and once when it
 * regains focus. A screen that stays mounted under a practice run then costs nothing per answer.
 */
export function FocusedStoreProvider({ children }: PropsWithChildren): ReactElement {
  const store = useStore();
  const navigation = useRootNavigation();

  const focusedStore = useMemo(() => {
    function subscribe(listener: () => void): () => void {
      const removeFocusListener = navigation.addListener('focus', listener);
      const removeStoreListener = store.subscribe(() => {
        if (navigation.isFocused()) {
          listener();
        }
      });
      return () => {
        removeFocusListener();
        removeStoreListener();
      };
    }
    return { ...store, subscribe };
  }, [navigation, store]);

  return <StoreProvider store={focusedStore}>{children}</StoreProvider>;
}
