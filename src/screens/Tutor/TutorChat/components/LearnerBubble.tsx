import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../../components/atoms/Text';
import { createStyles } from '../../../../theme';

export function LearnerBubble({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('tutor');
  const styles = useStyles();
  return (
    <View accessible aria-label={t('chat.learnerMessage', { text })} style={styles.bubble}>
      <Text variant="choice" tone="onNavy" selectable>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ brand, radii, scheme, spacing }) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    marginTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: scheme === 'dark' ? brand.navyGlow : brand.navy,
  },
}));
