import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toast } from './Toast';
import { ToastClearanceContext, ToastContext, type ToastOptions } from './ToastContext';

const SHORT_DURATION_MS = 3_500;
const LONG_DURATION_MS = 7_000;

/** Shows one toast at a time, above the footer and the keyboard. A new one replaces the current one. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [footerHeights, setFooterHeights] = useState<Record<string, number>>({});
  const insets = useSafeAreaInsets();
  const bottomOffset = Math.max(insets.bottom, ...Object.values(footerHeights));
  const controller = useMemo(() => ({ showToast: setToast }), []);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeout = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={controller}>
      <ToastClearanceContext value={toast && setFooterHeights}>{children}</ToastClearanceContext>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.layer}
      >
        {toast && <Toast key={toast.message} {...toast} bottomOffset={bottomOffset} />}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
