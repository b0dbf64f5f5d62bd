import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DomainReadiness } from '../../../../../../engine/src/index.ts';
import { Icon } from '../../../../../components/atoms/Icon';
import { Pressable } from '../../../../../components/atoms/Pressable';
import { Row } from '../../../../../components/atoms/Row';
import { Spinner } from '../../../../../components/atoms/Spinner';
import { Text } from '../../../../../components/atoms/Text';
import { DomainScoreRow } from '../../../../../components/molecules/DomainScoreRow';
import { SplitRow } from '../../../../../components/molecules/SplitRow';
import { useStartPractice } from '../../../../../hooks/useStartPractice';
import { formatDate, formatPercent } from '../../../../../i18n/formatters';
import { startDomainPractice } from '../../../../../store/practice/adaptiveThunks';
import { createStyles } from '../../../../../theme';

interface MasteryRowProps {
  name: string;
  domain: DomainReadiness;
  minimum: number | null;
}

/** A domain's mastery. Pressing it starts practice in that domain. */
export function MasteryRow({ name, domain, minimum }: MasteryRowProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const styles = useStyles();
  const { startPractice, isStarting } = useStartPractice();
  const { domainId, band, attemptCount, lastPracticedAt, loweredReason, forecastScore } = domain;

  function formatCaption(): string {
    if (lastPracticedAt === null) {
      return t('mastery.notPracticed');
    }
    if (loweredReason !== null && forecastScore !== null) {
      return t('mastery.lowered', { score: formatPercent(forecastScore) });
    }
    const answers = t('answerCount', { count: attemptCount });
    return t('mastery.lastPracticed', { answers, date: formatDate(lastPracticedAt) });
  }

  const score = band === null ? null : domain.mastery;
  const caption = formatCaption();
  const scoreDetails =
    band === null || score === null
      ? [t('common:notEnoughData')]
      : [formatPercent(score), t(`common:band.${band}`)];

  return (
    <Pressable
      label={[name, ...scoreDetails, caption].join(', ')}
      accessibilityHint={t('practice', { subject: name })}
      onPress={() => startPractice(startDomainPractice(domainId))}
      style={styles.row}
    >
      <DomainScoreRow name={name} score={score} band={band} minimum={minimum} />
      <SplitRow
        trailing={
          <Row gap="none">
            <Text variant="captionStrong" tone="link">
              {t('mastery.practice')}
            </Text>
            {isStarting ? <Spinner /> : <Icon icon={ChevronRight} size={16} tone="link" />}
          </Row>
        }
      >
        <Text variant="caption">{caption}</Text>
      </SplitRow>
    </Pressable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { gap: 6, marginBottom: spacing.xs },
}));
