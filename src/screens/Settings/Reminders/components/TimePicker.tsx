import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '../../../../components/atoms/Divider';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { SegmentedControl } from '../../../../components/molecules/SegmentedControl';
import type { ReminderTime } from '../../../../store/settings/slice';
import { useTheme } from '../../../../theme';
import { formatReminderTime } from '../../formatReminderTime';
import { NumberGrid } from './NumberGrid';

const HOURS_PER_PERIOD = 12;
const FIRST_HOUR_BY_PERIOD = { am: 0, pm: HOURS_PER_PERIOD };
const PERIODS = ['am', 'pm'] as const;
/** Hours since the start of the period, in the order of a clock face: offset 0 reads "12". */
const HOUR_OFFSETS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 0];
const MINUTES = [0, 5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55];
const PERIOD_CONTROL_WIDTH_DP = 108;

interface TimePickerProps {
  time: ReminderTime;
  onChange: (time: ReminderTime) => void;
}

export function TimePicker({ time, onChange }: TimePickerProps): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'reminders' });
  const { spacing } = useTheme();
  const period = time.hour < HOURS_PER_PERIOD ? 'am' : 'pm';
  const hourOffset = time.hour % HOURS_PER_PERIOD;

  return (
    <Stack style={{ paddingVertical: spacing.md }}>
      <Row justify="space-between" shouldWrap>
        <Text variant="display" accessibilityLiveRegion="polite">
          {formatReminderTime(time)}
        </Text>
        <View style={{ minWidth: PERIOD_CONTROL_WIDTH_DP }}>
          <SegmentedControl
            label={t('period')}
            options={PERIODS.map(value => ({ value, label: t(value) }))}
            value={period}
            onChange={newPeriod =>
              onChange({ ...time, hour: FIRST_HOUR_BY_PERIOD[newPeriod] + hourOffset })
            }
          />
        </View>
      </Row>
      <Divider />
      <NumberGrid
        label={t('hour')}
        values={HOUR_OFFSETS}
        selectedValue={hourOffset}
        formatValue={offset => String(offset || HOURS_PER_PERIOD)}
        onSelect={offset => onChange({ ...time, hour: FIRST_HOUR_BY_PERIOD[period] + offset })}
      />
      <NumberGrid
        label={t('minute')}
        values={MINUTES}
        selectedValue={time.minute}
        formatValue={minute => String(minute).padStart(2, '0')}
        onSelect={minute => onChange({ ...time, minute })}
      />
    </Stack>
  );
}
