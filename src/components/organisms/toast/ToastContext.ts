import { createContext, type Dispatch, type SetStateAction } from 'react';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'danger' | 'info';
}

export interface ToastController {
  showToast: (options: ToastOptions) => void;
}

export const ToastContext = createContext<ToastController | null>(null);

/** Updates the heights, in dp and by id, of the footers on the screen. */
export type SetFooterHeights = Dispatch<SetStateAction<Record<string, number>>>;

/** Null while no toast is shown. */
export const ToastClearanceContext = createContext<SetFooterHeights | null>(null);
