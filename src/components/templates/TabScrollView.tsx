import { type ReactElement, useContext } from 'react';

import { useTheme } from '../../theme';
import { BottomInsetContext } from '../atoms/BottomInsetContext';
import { ScreenContent } from './ScreenContent';
import { ScreenScrollView, type ScreenScrollViewProps } from './ScreenScrollView';

/** The scrolling content below a `Toolbar`. */
export function TabScrollView({ children, ...scrollProps }: ScreenScrollViewProps): ReactElement {
  const { spacing } = useTheme();
  const bottomInset = useContext(BottomInsetContext);

  return (
    <ScreenScrollView {...scrollProps}>
      <ScreenContent
        hasBottomInset={false}
        style={{ paddingTop: 0, paddingBottom: spacing.gutter + bottomInset }}
      >
        {children}
      </ScreenContent>
    </ScreenScrollView>
  );
}
