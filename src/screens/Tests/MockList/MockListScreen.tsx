import ChartLine from 'lucide-react-native/icons/chart-line';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { Callout } from '../../../components/molecules/Callout';
import { ListGroup } from '../../../components/molecules/ListGroup';
import { ListRow } from '../../../components/molecules/ListRow';
import { SectionHeader } from '../../../components/molecules/SectionHeader';
import { Screen } from '../../../components/templates/Screen';
import { useProGate } from '../../../hooks/useProGate';
import { useMockHistory } from '../../../hooks/useReports';
import { useAppSelector } from '../../../hooks/useStore';
import type { RouteProps } from '../../../navigation/types';
import { selectIsPro } from '../../../store/account/selectors';
import { selectActiveExam } from '../../../store/exams/selectors';
import { selectOpenTestRun } from '../../../store/testRuns/selectors';
import { SyncBanner } from '../../common/SyncBanner';
import { FullMockCard } from './components/FullMockCard';
import { PaperRow } from './components/PaperRow';
import { RunningMockCard } from './components/RunningMockCard';

export function MockListScreen({ navigation }: RouteProps<'MockList'>): ReactElement {
  const { t } = useTranslation('tests', { keyPrefix: 'mockList' });
  const exam = useAppSelector(selectActiveExam);
  const isPro = useAppSelector(selectIsPro);
  const hasOpenRun = useAppSelector(
    state => selectOpenTestRun(state, exam.id, 'mock') !== undefined,
  );
  const { data: mocks } = useMockHistory(exam.id);
  const runIfPro = useProGate();

  function findLastScore(sectionCode: string | null): number | undefined {
    return mocks?.find(mock => mock.sectionCode === sectionCode)?.score;
  }

  function openRules(sectionCode?: string): void {
    runIfPro('mock', () => navigation.navigate('MockRules', { sectionCode }));
  }

  return (
    <Screen
      title={t('title')}
      subtitle={exam.shortName}
      onBack={navigation.goBack}
      banner={<SyncBanner />}
    >
      {!isPro && (
        <Callout
          icon={Lock}
          title={t('lockedTitle')}
          message={t('lockedMessage')}
          action={{
            label: t('unlock'),
            onPress: () => navigation.navigate('Paywall', { reason: 'mock' }),
          }}
        />
      )}
      {hasOpenRun ? (
        <RunningMockCard exam={exam} />
      ) : (
        <FullMockCard lastScore={findLastScore(null)} onPress={() => openRules()} />
      )}
      {exam.sections.length > 0 && (
        <ListGroup title={t('papers')}>
          {exam.sections.map(section => (
            <PaperRow
              key={section.code}
              section={section}
              lastScore={findLastScore(section.code)}
              isLocked={!isPro}
              onPress={() => openRules(section.code)}
            />
          ))}
        </ListGroup>
      )}
      {isPro && (
        <ListGroup>
          <ListRow
            title={t('history')}
            subtitle={t('historySubtitle')}
            icon={ChartLine}
            iconTone="success"
            onPress={() => navigation.navigate('ReportCard', { tab: 'mocks' })}
          />
        </ListGroup>
      )}
      <Card>
        <SectionHeader title={t('scoring')} />
        <Text tone="muted">{exam.scoringSummary}</Text>
      </Card>
    </Screen>
  );
}
