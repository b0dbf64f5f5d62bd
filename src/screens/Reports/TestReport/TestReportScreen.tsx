import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { Screen } from '../../../components/templates/Screen';
import { formatDate } from '../../../i18n/formatters';
import type { RouteProps } from '../../../navigation/types';
import { getPaperName } from '../../Tests/getPaperName';
import { QueryFallback } from '../components/QueryFallback';
import { ReportBody } from './components/ReportBody';
import { useTestReport, type TestReport } from './hooks/useTestReport';

function formatSubtitle({ exam, session }: TestReport): string {
  const parts = [exam.shortName];
  if (session.kind === 'mock') parts.push(getPaperName(exam, session.sectionCode));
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
  const screenProps = {
    title: t(`title.${kind}`),
    onBack: navigation.goBack,
    footer: kind === 'diagnostic' && (
      <Button label={t('goHome')} onPress={() => navigation.popTo('Main')} />
    ),
  };

  if (!report) {
    return (
      <Screen {...screenProps} headerVariant="navy">
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      headerVariant="navy"
      subtitle={formatSubtitle(report)}
      isScrollable={false}
      hasPadding={false}
    >
      <ReportBody key={report.session.id} kind={kind} report={report} />
    </Screen>
  );
}
