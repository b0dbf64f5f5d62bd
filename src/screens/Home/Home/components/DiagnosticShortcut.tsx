import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../../components/molecules/ListGroup';
import { ListRow } from '../../../../components/molecules/ListRow';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useAppSelector } from '../../../../hooks/useStore';
import { selectActiveEnrolledExam } from '../../../../store/exams/selectors';
import { selectOpenTestRun } from '../../../../store/testRuns/selectors';
import { listTestAnswers } from '../../../../store/testRuns/testRun';

/** Leads to a diagnostic that was put off or is unfinished. */
export function DiagnosticShortcut(): ReactElement | null {
  const { t } = useTranslation('home', { keyPrefix: 'tests' });
  const navigation = useRootNavigation();
  const { exam, enrollment } = useAppSelector(selectActiveEnrolledExam);
  const run = useAppSelector(state => selectOpenTestRun(state, exam.id, 'diagnostic'));
  if (enrollment.diagnosticState === 'done') {
    return null;
  }

  const isStarted = enrollment.diagnosticState === 'inProgress';

  function getSubtitle(): string {
    if (!run) {
      return t(isStarted ? 'continueDiagnosticSubtitle' : 'startDiagnosticSubtitle');
    }
    return t('answered', {
      answeredCount: listTestAnswers(run).length,
      totalCount: run.items.length,
    });
  }

  function openDiagnostic(): void {
    if (run) {
      navigation.navigate('DiagnosticRunner', { sessionId: run.session.id });
    } else {
      navigation.navigate('DiagnosticIntro');
    }
  }

  return (
    <ListGroup>
      <ListRow
        icon={ClipboardList}
        iconTone="success"
        title={t(isStarted ? 'continueDiagnostic' : 'startDiagnostic')}
        subtitle={getSubtitle()}
        onPress={openDiagnostic}
      />
    </ListGroup>
  );
}
