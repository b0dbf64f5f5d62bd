import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ForecastState, MIN_BAND_ATTEMPT_COUNT } from '../../../../../engine/src/index.ts';
import { Badge } from '../../../../components/atoms/Badge';
import { ProgressBar } from '../../../../components/atoms/ProgressBar';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { useHasLargeText } from '../../../../components/atoms/useHasLargeText';
import { Illustration } from '../../../../components/organisms/illustrations/Illustration';
import type { Domain } from '../../../../services/api/types';

interface MissingForecastProps {
  domains: Domain[];
  forecastState: ForecastState;
  /** An open diagnostic's answers are not yet in `forecastState`, so no count is shown. */
  isDiagnosticOpen: boolean;
}

/** Says how many first attempts the forecast still needs, and in which domains. */
export function MissingForecast({
  domains,
  forecastState,
  isDiagnosticOpen,
}: MissingForecastProps): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const hasLargeText = useHasLargeText();
  const { domainIds, firstAttemptCounts } = forecastState;
  const deficits = domains
    .map(({ id, shortName }) => {
      const firstAttemptCount = firstAttemptCounts[domainIds.indexOf(id)] ?? 0;
      return { id, name: shortName, count: MIN_BAND_ATTEMPT_COUNT - firstAttemptCount };
    })
    .filter(({ count }) => count > 0);
  const requiredCount = domains.length * MIN_BAND_ATTEMPT_COUNT;
  const missingCount = deficits.reduce((sum, { count }) => sum + count, 0);

  const explanation = (
    <Row gap="md">
      {!hasLargeText && <Illustration name="chart" size={76} />}
      <Stack gap="xs" isFlexible>
        <Text variant="heading">{t('common:notEnoughData')}</Text>
        <Text variant="caption">
          {isDiagnosticOpen
            ? t('forecast.openDiagnostic')
            : t('forecast.missingMessage', { count: MIN_BAND_ATTEMPT_COUNT })}
        </Text>
      </Stack>
    </Row>
  );
  if (isDiagnosticOpen) {
    return explanation;
  }

  return (
    <>
      {explanation}
      <Stack gap="sm">
        <ProgressBar
          label={t('forecast.missingProgress')}
          value={1 - missingCount / requiredCount}
        />
        <Text variant="captionStrong">{t('forecast.missingCount', { count: missingCount })}</Text>
      </Stack>
      {missingCount < requiredCount && (
        <Row gap="xs" shouldWrap>
          {deficits.map(({ id, name, count }) => (
            <Badge key={id} label={t('forecast.missingInDomain', { name, count })} />
          ))}
        </Row>
      )}
    </>
  );
}
