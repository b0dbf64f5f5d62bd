import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { FadeInView } from '../../../../components/atoms/FadeInView';
import { createStyles, durationsMs } from '../../../../theme';

const HALF_TURN_DEGREES = 180;
const PERSPECTIVE_DP = 1_400;
const LAYER_OFFSET_DP = 10;

interface RotatingFaceProps {
  /** 0 faces the learner. */
  angleDegrees: number;
  children: ReactNode;
}

function RotatingFace({ angleDegrees, children }: RotatingFaceProps): ReactElement {
  const styles = useStyles();
  const isHidden = angleDegrees !== 0;
  const rotation = useSharedValue(angleDegrees);
  const rotationStyle = useAnimatedStyle(() => ({
    opacity: Math.abs(rotation.get()) < HALF_TURN_DEGREES / 2 ? 1 : 0,
    transform: [{ perspective: PERSPECTIVE_DP }, { rotateY: `${rotation.get()}deg` }],
  }));

  useEffect(() => {
    rotation.set(withTiming(angleDegrees, { duration: durationsMs.slow }));
  }, [angleDegrees, rotation]);

  return (
    // The plain parent flattens the rotation, which on iOS would cut through the layers behind it.
    <View
      collapsable={false}
      aria-hidden={isHidden}
      style={[styles.faceFrame, isHidden ? styles.hiddenFrame : styles.visibleFrame]}
    >
      <Animated.View style={[styles.card, styles.face, rotationStyle]}>{children}</Animated.View>
    </View>
  );
}

interface FlipCardProps {
  isFlipped: boolean;
  front: ReactNode;
  back: ReactNode;
}

/** A two-sided card on top of a deck. It fills its parent. */
export function FlipCard({ isFlipped, front, back }: FlipCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.deck}>
      <View style={[styles.card, styles.layer, styles.bottomLayer]} />
      <View style={[styles.card, styles.layer, styles.middleLayer]} />
      <FadeInView style={{ flex: 1 }}>
        <RotatingFace angleDegrees={isFlipped ? HALF_TURN_DEGREES : 0}>{front}</RotatingFace>
        <RotatingFace angleDegrees={isFlipped ? 0 : -HALF_TURN_DEGREES}>{back}</RotatingFace>
      </FadeInView>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  deck: { flex: 1, paddingBottom: 2 * LAYER_OFFSET_DP },
  card: { borderRadius: radii.sheet, borderWidth: 1, borderColor: colors.border },
  layer: { position: 'absolute', top: 2 * LAYER_OFFSET_DP },
  middleLayer: {
    left: LAYER_OFFSET_DP,
    right: LAYER_OFFSET_DP,
    bottom: LAYER_OFFSET_DP,
    backgroundColor: colors.fill,
  },
  bottomLayer: {
    left: 2 * LAYER_OFFSET_DP,
    right: 2 * LAYER_OFFSET_DP,
    bottom: 0,
    backgroundColor: colors.track,
  },
  faceFrame: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  visibleFrame: { zIndex: 1 },
  hiddenFrame: { pointerEvents: 'none' },
  face: { flex: 1, backgroundColor: colors.card, boxShadow: `0 6px 18px ${colors.shadow}` },
}));
