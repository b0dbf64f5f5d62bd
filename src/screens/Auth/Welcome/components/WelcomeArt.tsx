import BookOpen from 'lucide-react-native/icons/book-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Landmark from 'lucide-react-native/icons/landmark';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { clampValue } from '../../../../../engine/src/index.ts';
import { Icon } from '../../../../components/atoms/Icon';
import { Text } from '../../../../components/atoms/Text';
import { useLayoutSize } from '../../../../components/atoms/useLayoutSize';
import { GraduationArt } from '../../../../components/organisms/illustrations/GraduationArt';
import { createStyles } from '../../../../theme';

const MIN_ART_SIZE_DP = 120;
const MAX_ART_SIZE_DP = 340;
/** In a smaller composition the tags would cover the cap. */
const MIN_TAGGED_ART_SIZE_DP = 200;

const EXAM_TAGS = [
  { key: 'pnle', icon: Stethoscope, position: { top: '13%', left: '3%' } },
  { key: 'sat', icon: GraduationCap, position: { top: '9%', right: '4%' } },
  { key: 'let', icon: BookOpen, position: { top: '58%', left: 0 } },
  { key: 'nclex', icon: HeartPulse, position: { top: '60%', right: 0 } },
  { key: 'civilService', icon: Landmark, position: { bottom: '2%' } },
] as const;

/** Takes the height that the rest of the screen leaves, so that the buttons stay in view. */
export function WelcomeArt(): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'welcome.exams' });
  const styles = useStyles();
  const [availableHeight, measureHeight] = useLayoutSize('height');
  const artSize = clampValue(availableHeight, MIN_ART_SIZE_DP, MAX_ART_SIZE_DP);
  const tags = artSize >= MIN_TAGGED_ART_SIZE_DP ? EXAM_TAGS : [];

  return (
    <View aria-hidden onLayout={measureHeight} style={styles.area}>
      {availableHeight > 0 && (
        <View style={styles.composition}>
          <GraduationArt size={artSize} />
          {tags.map(({ key, icon, position }) => (
            <View key={key} style={[styles.tag, position]}>
              <Icon icon={icon} size={15} tone="onNavyAccent" />
              <Text variant="captionStrong" tone="onNavy" allowFontScaling={false}>
                {t(key)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ brand, radii, spacing }) => ({
  area: { flexGrow: 1, minHeight: MIN_ART_SIZE_DP, alignItems: 'center', justifyContent: 'center' },
  composition: {
    position: 'absolute',
    width: '100%',
    maxWidth: MAX_ART_SIZE_DP,
    alignItems: 'center',
  },
  tag: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: brand.onNavyTrack,
    backgroundColor: brand.navyLight,
  },
}));
