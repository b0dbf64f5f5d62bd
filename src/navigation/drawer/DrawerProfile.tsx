import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '../../components/atoms/Row';
import { Stack } from '../../components/atoms/Stack';
import { Text } from '../../components/atoms/Text';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPro, selectUser } from '../../store/account/selectors';
import { selectActiveExam } from '../../store/exams/selectors';
import { createStyles, MAX_COMPACT_FONT_SCALE } from '../../theme';

const AVATAR_SIZE_DP = 52;

export function DrawerProfile(): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'drawer' });
  const styles = useStyles();
  const { displayName, email } = useAppSelector(selectUser);
  const exam = useAppSelector(selectActiveExam);
  const isPro = useAppSelector(selectIsPro);
  const name = displayName || email;
  const [initial] = Array.from(name.toUpperCase());

  return (
    <Row gap="md" style={styles.profile}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="heading" tone="onNavy" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {initial}
        </Text>
      </View>
      <Stack gap="none" isFlexible>
        <Text variant="heading" tone="onNavy" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" tone="onNavyMuted">
          {t(isPro ? 'proPlan' : 'freePlan', { exam: exam.shortName })}
        </Text>
      </Stack>
    </Row>
  );
}

const useStyles = createStyles(({ brand, radii, spacing }) => ({
  profile: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  avatar: {
    width: AVATAR_SIZE_DP,
    height: AVATAR_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: brand.brightLime,
    backgroundColor: brand.navyLight,
  },
}));
