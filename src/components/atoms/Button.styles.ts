import { createStyles } from '../../theme';

export const useStyles = createStyles(({ brand, colors, radii, sizes, spacing, tones }) => {
  const outline = {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  };
  return {
    button: {
      minHeight: sizes.control,
      minWidth: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.sm,
      borderRadius: radii.button,
      overflow: 'hidden',
    },
    compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
    flexible: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
    primary: { backgroundColor: brand.brightLime },
    navy: { backgroundColor: colors.selection },
    outline,
    tutor: outline,
    ghost: { backgroundColor: brand.onNavyFill },
    paleLime: { backgroundColor: brand.paleLime },
    danger: { backgroundColor: tones.danger.background },
    link: { minHeight: sizes.touchTarget, paddingHorizontal: 0, gap: 6 },
    label: { flexShrink: 1 },
    disabled: { backgroundColor: colors.track, borderColor: colors.track },
  };
});
