import { createStyles } from '../../theme';

export const useInputFrameStyles = createStyles(({ colors, radii, sizes, spacing, tones }) => ({
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  capsule: {
    borderRadius: sizes.control / 2,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  withAction: { paddingRight: 2 },
  focused: { borderColor: colors.selection, boxShadow: `0 0 0 3px ${colors.chartMuted}` },
  invalid: { borderColor: tones.danger.foreground },
  readOnly: { backgroundColor: colors.fill },
  multilineInput: { minHeight: 112, textAlignVertical: 'top' },
  multilineCapsuleInput: { maxHeight: 120 },
  value: { flex: 1, paddingVertical: spacing.md },
}));
