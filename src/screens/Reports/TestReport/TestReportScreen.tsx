import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { NavyBackdrop } from '../../../components/atoms/NavyBackdrop';
import { Header } from '../../../components/organisms/Header';
import { Screen } from '../../../components/templates/Screen';
import { formatDate } from '../../../i18n/formatters';
import type { RouteProps } from '../../../navigation/types';
import { getPaperName } from '../../common/examParts';
import { QueryFallback } from '../../common/QueryFallback';
import { ReportSkeleton } from '../components/ReportSkeleton';
import { ReportBody } from './components/ReportBody';
import { type TestReport, useTestReport } from './hooks/useTestReport';

function formatSubtitle({ exam, session }: TestReport): string {
  const parts = [exam.shortName];
  if (session.kind === 'mock') {
    parts.push(getPaperName(exam, session.sectionCode));
  }
  parts.push(formatDate(session.submittedAt ?? session.startedAt));
  return parts.join(' · ');
}

/** The Diagnostic Result and the Score Report. */
export function TestReportScreen({
  navigation,
  route,
}: RouteProps<'DiagnosticResult' | 'ScoreReport'>): ReactElement {
  const { t } = useTranslation('reports', { keyPrefix: 'report' });
  const { report, query } = useTestReport(route.params.sessionId);
  const kind = route.name === 'ScoreReport' ? 'mock' : 'diagnostic';

  const header = (
    <View>
      <NavyBackdrop />
      <Header
        variant="onNavy"
        title={t(`title.${kind}`)}
        subtitle={report ? formatSubtitle(report) : undefined}
        onBack={navigation.goBack}
      />
    </View>
  );
  const footer = kind === 'diagnostic' && (
    <Button label={t('goHome')} onPress={() => navigation.popTo('Main')} />
  );

  return (
    <Screen header={header} headerVariant="navy" footer={footer} isScrollable={!report}>
      {report ? (
        <ReportBody key={report.session.id} kind={kind} report={report} />
      ) : (
        <QueryFallback query={query} skeleton={<ReportSkeleton />} />
      )}
    </Screen>
  );
}
