import { createStyles } from '../../../theme';

export const useChoiceStyles = createStyles(({ colors, radii, spacing, tones }) => ({
  choice: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: 13,
    borderRadius: radii.button,
    borderWidth: 1.5,
  },
  idle: { backgroundColor: colors.card, borderColor: colors.border },
  selected: { backgroundColor: colors.selectionFill, borderColor: colors.selection },
  crossedOut: { backgroundColor: colors.fill, borderColor: colors.fill },
  correct: { backgroundColor: tones.success.surface, borderColor: tones.success.solid },
  wrong: { backgroundColor: tones.danger.surface, borderColor: tones.danger.solid },
  missed: { backgroundColor: colors.card, borderColor: tones.success.solid, borderStyle: 'dashed' },
  // With large text the marker sits above the text, so that long words have the full width.
  stacked: { flexDirection: 'column', gap: spacing.xs },
  body: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', gap: 6, paddingVertical: 3 },
  textRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  crossedOutText: { textDecorationLine: 'line-through' },
}));
