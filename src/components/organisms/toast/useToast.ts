import { useContext } from 'react';

import { ToastContext, type ToastController } from './ToastContext';

export function useToast(): ToastController {
  const controller = useContext(ToastContext);
  if (controller === null) {
    throw new Error('useToast must be called below a ToastProvider');
  }
  return controller;
}
