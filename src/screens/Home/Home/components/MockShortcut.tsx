import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../../components/molecules/ListGroup';
import { ListRow } from '../../../../components/molecules/ListRow';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useAppSelector } from '../../../../hooks/useStore';
import { formatDuration } from '../../../../i18n/formatters';
import { selectNow } from '../../../../store/clock/selectors';
import { selectOpenTestRuns } from '../../../../store/testRuns/selectors';
import { computeRemainingMs } from '../../../../store/testRuns/testRun';
import { selectMockSubmittedToday } from '../selectors';

/** Leads to a running mock of any exam, or to the report of the one submitted today on this phone. */
export function MockShortcut(): ReactElement | null {
  const { t } = useTranslation('home', { keyPrefix: 'tests' });
  const navigation = useRootNavigation();
  const examsById = useAppSelector(state => state.exams.examsById);
  const now = useAppSelector(selectNow);
  const run = useAppSelector(state =>
    selectOpenTestRuns(state).find(({ session }) => session.kind === 'mock'),
  );
  const submittedMock = useAppSelector(selectMockSubmittedToday);

  if (run) {
    return (
      <ListGroup>
        <ListRow
          icon={Timer}
          iconTone="danger"
          title={t('continueMock')}
          subtitle={t('timeLeft', {
            exam: examsById[run.session.examId]?.shortName,
            time: formatDuration(computeRemainingMs(run, now)),
          })}
          onPress={() => navigation.navigate('MockRunner', { sessionId: run.session.id })}
        />
      </ListGroup>
    );
  }
  if (!submittedMock) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon={ClipboardCheck}
        iconTone="success"
        title={t('scoreReport')}
        subtitle={t('scoreReportSubtitle')}
        onPress={() => navigation.navigate('ScoreReport', { sessionId: submittedMock.id })}
      />
    </ListGroup>
  );
}
