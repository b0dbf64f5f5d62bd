import type { ReactElement } from 'react';

import { ScreenContent } from '../../../../components/templates/ScreenContent';
import {
  ScreenScrollView,
  type ScreenScrollViewProps,
} from '../../../../components/templates/ScreenScrollView';

export function TabScrollView({ children, ...scrollProps }: ScreenScrollViewProps): ReactElement {
  return (
    <ScreenScrollView {...scrollProps}>
      <ScreenContent hasBottomInset={false} style={{ paddingTop: 0 }}>
        {children}
      </ScreenContent>
    </ScreenScrollView>
  );
}
