import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/atoms/Card';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { useAppSelector } from '../../../../hooks/useStore';
import { selectActiveEnrolledExam } from '../../../../store/exams/selectors';
import { selectReadiness } from '../../../../store/progress/selectors';
import { ForecastSummary } from './ForecastSummary';
import { HowItWorksSheet } from './HowItWorksSheet';
import { MissingForecast } from './MissingForecast';

export function ForecastCard(): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'forecast' });
  const { exam, enrollment, progress } = useAppSelector(selectActiveEnrolledExam);
  const { forecast, band, loweredReason } = useAppSelector(selectReadiness);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Card>
        <SectionHeader
          variant="overline"
          title={t('title')}
          link={{ label: t('howItWorks'), onPress: () => setIsSheetOpen(true) }}
        />
        {forecast ? (
          <ForecastSummary
            exam={exam}
            forecast={forecast}
            band={band}
            loweredReason={loweredReason}
          />
        ) : (
          <MissingForecast
            domains={exam.domains}
            forecastState={progress.summary.forecast}
            isDiagnosticOpen={enrollment.diagnosticState === 'inProgress'}
          />
        )}
      </Card>
      <HowItWorksSheet exam={exam} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
