import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/atoms/Icon';
import { Row } from '../../../components/atoms/Row';
import { Text } from '../../../components/atoms/Text';
import { useAnnouncement } from '../../../components/atoms/useAnnouncement';
import { useAppDispatch } from '../../../hooks/useStore';
import { formatMinutes } from '../../../i18n/formatters';
import { getRemainingMs } from '../../../store/testRuns/thunks';
import { createStyles, MAX_COMPACT_FONT_SCALE, type Tone, useTheme } from '../../../theme';
import { formatCountdown } from '../formatCountdown';

/** Under a second, so that timer drift never skips a displayed value. */
const TICK_INTERVAL_MS = 250;
const LOW_TIME_MINUTES = 5;

function useRemainingSeconds(sessionId: string): number {
  const dispatch = useAppDispatch();
  const readSeconds = useCallback(
    () => Math.ceil(dispatch(getRemainingMs(sessionId)) / millisecondsInSecond),
    [dispatch, sessionId],
  );
  const [seconds, setSeconds] = useState(readSeconds);
  useEffect(() => {
    const timer = setInterval(() => setSeconds(readSeconds()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [readSeconds]);
  return seconds;
}

interface MockTimerProps {
  sessionId: string;
  /** The tone until time runs low. */
  baseTone?: Tone;
}

export function MockTimer({ sessionId, baseTone = 'onNavy' }: MockTimerProps): ReactElement {
  const { t } = useTranslation('tests', { keyPrefix: 'runner' });
  const { tones } = useTheme();
  const styles = useStyles();
  const remainingSeconds = useRemainingSeconds(sessionId);
  const time = formatCountdown(remainingSeconds);
  const isLow = remainingSeconds < LOW_TIME_MINUTES * secondsInMinute;
  const tone = isLow ? 'danger' : baseTone;

  useAnnouncement(isLow ? t('lowTime', { time: formatMinutes(LOW_TIME_MINUTES) }) : null);

  return (
    <Row
      accessible
      role="timer"
      aria-label={t('timeLeft', { time })}
      gap="xs"
      style={[styles.pill, { backgroundColor: tones[tone].background }]}
    >
      <Icon icon={Timer} size={16} tone={tone} />
      <Text
        variant="bodyStrong"
        tone={tone}
        isTabular
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {time}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  pill: { minHeight: 40, paddingHorizontal: spacing.md, borderRadius: radii.pill },
}));
