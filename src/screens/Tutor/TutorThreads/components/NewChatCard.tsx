import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/atoms/Button';
import { Card } from '../../../../components/atoms/Card';
import { IconTile } from '../../../../components/atoms/IconTile';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import type { Exam } from '../../../../services/api/types';

interface NewChatCardProps {
  exam: Exam;
  onPress: () => void;
}

export function NewChatCard({ exam, onPress }: NewChatCardProps): ReactElement {
  const { t } = useTranslation('tutor', { keyPrefix: 'threads' });
  const messageKey = exam.taglishEligible ? 'heroMessageWithTaglish' : 'heroMessage';
  return (
    <Card variant="navy">
      <Row gap="md">
        <Stack gap="xs" isFlexible>
          <Text role="heading" variant="title" tone="onNavy">
            {t('heroTitle')}
          </Text>
          <Text variant="note" tone="onNavyMuted">
            {t(messageKey, { exam: exam.shortName })}
          </Text>
        </Stack>
        <IconTile icon={Sparkles} tone="onNavy" size="large" />
      </Row>
      <Button label={t('newChat')} icon={Plus} onPress={onPress} />
    </Card>
  );
}
