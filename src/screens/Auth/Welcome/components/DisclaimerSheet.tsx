import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/atoms/Button';
import { IconTile } from '../../../../components/atoms/IconTile';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { Sheet, type SheetVisibilityProps } from '../../../../components/organisms/Sheet';

const STATEMENTS = [
  { key: 'education', icon: GraduationCap, tone: 'info' },
  { key: 'care', icon: Stethoscope, tone: 'danger' },
  { key: 'mistakes', icon: BookOpenCheck, tone: 'warning' },
] as const;

export interface DisclaimerSheetProps extends SheetVisibilityProps {
  onAccept: () => void;
}

export function DisclaimerSheet({ onAccept, ...sheetProps }: DisclaimerSheetProps): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'disclaimer' });
  return (
    <Sheet
      {...sheetProps}
      title={t('title')}
      footer={<Button label={t('accept')} onPress={onAccept} />}
    >
      <Stack gap="lg">
        {STATEMENTS.map(({ key, icon, tone }) => (
          <Row key={key} gap="md" align="flex-start">
            <IconTile icon={icon} tone={tone} />
            <Stack gap="none" isFlexible>
              <Text variant="bodyStrong">{t(`${key}Title`)}</Text>
              <Text variant="note">{t(key)}</Text>
            </Stack>
          </Row>
        ))}
      </Stack>
    </Sheet>
  );
}
