import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { StateView } from '../../components/organisms/StateView';
import { Screen } from '../../components/templates/Screen';
import { useServices } from '../../hooks/useServices';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation('app', { keyPrefix: 'crash' });
  return (
    <Screen>
      <StateView
        illustration="error"
        title={t('title')}
        message={t('message')}
        action={{ label: t('action'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

export function CrashBoundary({ children }: PropsWithChildren): ReactElement {
  const { crashReporter, splashScreen } = useServices();

  function handleError(error: unknown): void {
    crashReporter.recordError(error);
    void splashScreen.hide();
  }

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
}
