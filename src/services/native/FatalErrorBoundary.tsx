import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

function reportFatalError(error: unknown): void {
  const handleGlobalError = ErrorUtils.getGlobalHandler();
  handleGlobalError(error, true);
}

/**
 * Sends a render error that no other boundary caught to the global handler. React Native would
 * bypass that handler and put the error's message in the native crash report.
 */
export function FatalErrorBoundary({ children }: PropsWithChildren): ReactElement {
  return (
    <ErrorBoundary fallback={null} onError={reportFatalError}>
      {children}
    </ErrorBoundary>
  );
}
