import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/atoms/Button';
import { IconTile } from '../../../../components/atoms/IconTile';
import { HeroCard } from '../../../../components/molecules/HeroCard';
import type { Exam } from '../../../../services/api/types';

interface NewChatCardProps {
  exam: Exam;
  onPress: () => void;
}

export function NewChatCard({ exam, onPress }: NewChatCardProps): ReactElement {
  const { t } = useTranslation('tutor', { keyPrefix: 'threads' });
  const messageKey = exam.taglishEligible ? 'heroMessageWithTaglish' : 'heroMessage';
  return (
    <HeroCard
      title={t('heroTitle')}
      message={t(messageKey, { exam: exam.shortName })}
      trailing={<IconTile icon={Sparkles} tone="onNavy" size="large" />}
    >
      <Button label={t('newChat')} icon={Plus} onPress={onPress} />
    </HeroCard>
  );
}
