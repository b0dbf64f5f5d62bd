import type { ReactElement } from 'react';

import { useMockDeadlines } from '../hooks/useMockDeadlines';
import { usePurchaseVerification } from '../hooks/usePurchaseVerification';
import { useReminderSchedule } from '../hooks/useReminderSchedule';
import { useAppSelector } from '../hooks/useStore';
import { selectHasEnrollment } from '../store/exams/selectors';
import { editorRoutes } from './routes/editorRoutes';
import { examRoutes } from './routes/examRoutes';
import { homeRoutes } from './routes/homeRoutes';
import { legalRoutes } from './routes/legalRoutes';
import { libraryRoutes } from './routes/libraryRoutes';
import { paywallRoutes } from './routes/paywallRoutes';
import { practiceRoutes } from './routes/practiceRoutes';
import { reportRoutes } from './routes/reportRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { testRoutes } from './routes/testRoutes';
import { tutorRoutes } from './routes/tutorRoutes';
import { StackNavigator } from './StackNavigator';

/** A component of its own, so that these subscriptions never render the navigator again. */
function SignedInEffects(): null {
  useMockDeadlines();
  usePurchaseVerification();
  useReminderSchedule();
  return null;
}

export function SignedInNavigator(): ReactElement {
  const isEditor = useAppSelector(state => state.account.user?.isEditor);
  // A sync can remove the last enrollment while a screen that reads the active exam is open.
  const hasEnrollment = useAppSelector(selectHasEnrollment);
  return (
    <>
      <SignedInEffects />
      <StackNavigator>
        {homeRoutes}
        {examRoutes}
        {paywallRoutes}
        {settingsRoutes}
        {legalRoutes}
        {hasEnrollment && (
          <>
            {practiceRoutes}
            {testRoutes}
            {reportRoutes}
            {libraryRoutes}
            {tutorRoutes}
            {isEditor ? editorRoutes : null}
          </>
        )}
      </StackNavigator>
    </>
  );
}
