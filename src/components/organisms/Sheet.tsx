import type { ReactElement } from 'react';

import { SheetModal, type SheetModalProps } from './SheetModal';

export interface SheetVisibilityProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
}

/**
 * A modal bottom sheet as tall as its content. `children` render in a portal at the app's root,
 * so they cannot read a context that a screen provides.
 */
export function Sheet({
  isOpen,
  ...contentProps
}: SheetVisibilityProps & SheetModalProps): ReactElement | null {
  return isOpen ? <SheetModal {...contentProps} /> : null;
}
