import { format } from 'date-fns/format';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_COMPACT_FONT_SCALE } from '../../../theme';
import { IconButton } from '../../atoms/IconButton';
import { Row } from '../../atoms/Row';
import { Stack } from '../../atoms/Stack';
import { Text } from '../../atoms/Text';

interface CalendarHeaderProps {
  month: Date;
  onAddMonths: (monthCount: number) => void;
}

export function CalendarHeader({ month, onAddMonths }: CalendarHeaderProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <Stack gap="sm">
      <Row>
        <IconButton
          icon={ChevronLeft}
          background="neutral"
          label={t('datePicker.previousMonth')}
          onPress={() => onAddMonths(-1)}
        />
        <Text
          variant="heading"
          align="center"
          accessibilityLiveRegion="polite"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={{ flex: 1 }}
        >
          {format(month, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon={ChevronRight}
          background="neutral"
          label={t('datePicker.nextMonth')}
          onPress={() => onAddMonths(1)}
        />
      </Row>
      <Row aria-hidden gap="none">
        {t('datePicker.weekdays', { returnObjects: true }).map(weekday => (
          <Text
            key={weekday}
            variant="footnote"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={{ flex: 1 }}
          >
            {weekday}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}
