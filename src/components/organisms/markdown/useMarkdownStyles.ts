import { createStyles } from '../../../theme';

export const useMarkdownStyles = createStyles(({ brand, colors, fonts, radii, spacing }) => ({
  strong: { fontFamily: fonts.bold },
  // The app's typeface has no italic, and iOS does not synthesize one.
  em: { fontFamily: 'System', fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
  codespan: { fontFamily: fonts.medium, backgroundColor: colors.fill },
  code: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.fill },
  blockquote: {
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: brand.lime,
  },
  table: {
    flexGrow: 0,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  tableContent: { flexGrow: 1 },
  headerRow: { flexDirection: 'row', backgroundColor: colors.fill },
  bodyRow: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flexGrow: 1, paddingHorizontal: 10, paddingVertical: spacing.sm },
}));
