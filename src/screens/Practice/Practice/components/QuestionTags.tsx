import Info from 'lucide-react-native/icons/info';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Target from 'lucide-react-native/icons/target';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../../components/atoms/Badge';
import { IconButton } from '../../../../components/atoms/IconButton';
import { IconTile } from '../../../../components/atoms/IconTile';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { Callout } from '../../../../components/molecules/Callout';
import { Sheet } from '../../../../components/organisms/Sheet';
import type { QuestionStep } from '../../../../store/practice/types';
import { createStyles } from '../../../../theme';

type Reason = QuestionStep['reason'];

/** Selections that aim at the target probability of a correct answer. */
const TARGETED_REASONS: Reason[] = [
  'weakDomain',
  'interleaved',
  'focusDomain',
  'unpracticedDomain',
];

interface QuestionTagsProps {
  domainName: string;
  reason: Reason;
}

export const QuestionTags = memo(function QuestionTags({
  domainName,
  reason,
}: QuestionTagsProps): ReactElement {
  const { t } = useTranslation('practice', { keyPrefix: 'selection' });
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isReview = reason === 'dueReview';

  return (
    <>
      <Row shouldWrap isFlexible>
        <Badge label={domainName} />
        {isReview && <Badge tone="info" icon={RotateCcw} label={t('reviewTag')} />}
      </Row>
      <View style={styles.reasonButton}>
        <IconButton
          icon={Info}
          tone="muted"
          label={t('title')}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('title')}>
        <Row gap="md" align="flex-start">
          <IconTile icon={isReview ? RotateCcw : Target} tone="info" />
          <Stack gap="xs" isFlexible>
            <Text variant="heading">{t(`${reason}.title`)}</Text>
            <Text tone="muted">{t(`${reason}.message`, { subject: domainName })}</Text>
          </Stack>
        </Row>
        {TARGETED_REASONS.includes(reason) && (
          <Callout tone="neutral" title={t('difficultyTitle')} message={t('difficultyMessage')} />
        )}
      </Sheet>
    </>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  // The button keeps its 48 dp target without making the row taller.
  reasonButton: { margin: -spacing.md, marginLeft: 0 },
}));
