import { createContext } from 'react';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'danger' | 'info';
  action?: { label: string; onPress: () => void };
}

export interface ToastController {
  showToast: (options: ToastOptions) => void;
}

export const ToastContext = createContext<ToastController | null>(null);
