import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';

import type { Confidence } from '../../../../../engine/src/index.ts';
import { FontScaleLimitContext } from '../../../../components/atoms/FontScaleLimitContext';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { ChipGroup } from '../../../../components/molecules/ChipGroup';
import { useAppDispatch } from '../../../../hooks/useStore';
import { confidenceChanged } from '../../../../store/practice/slice';
import { createStyles, durationsMs, MAX_COMPACT_FONT_SCALE } from '../../../../theme';

const CONFIDENCE_LEVELS: Confidence[] = ['low', 'mid', 'high'];
const ANIMATION_CONFIG = { duration: durationsMs.medium };

interface ConfidenceSheetProps {
  confidence: Confidence | null;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** A non-modal sheet that rises from the bottom of its parent when mounted. */
export function ConfidenceSheet({ confidence, onLayout }: ConfidenceSheetProps): ReactElement {
  const { t } = useTranslation('practice', { keyPrefix: 'confidence' });
  const dispatch = useAppDispatch();
  const styles = useStyles();
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      animationConfigs={ANIMATION_CONFIG}
      enableContentPanningGesture={false}
      // The padding for over-dragging would be animated, and laid out, for seconds after the rise.
      overDragResistanceFactor={0}
      handleComponent={null}
      backgroundComponent={null}
    >
      <BottomSheetView style={styles.sheet}>
        <Row
          shouldWrap
          gap="none"
          justify="space-between"
          onLayout={onLayout}
          style={styles.content}
        >
          <FontScaleLimitContext value={MAX_COMPACT_FONT_SCALE}>
            <Text variant="caption">{t('label')}</Text>
            <ChipGroup
              label={t('label')}
              options={CONFIDENCE_LEVELS.map(value => ({ value, label: t(value) }))}
              value={confidence}
              onChange={value => dispatch(confidenceChanged(value === confidence ? null : value))}
            />
          </FontScaleLimitContext>
        </Row>
      </BottomSheetView>
    </BottomSheet>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  sheet: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
}));
