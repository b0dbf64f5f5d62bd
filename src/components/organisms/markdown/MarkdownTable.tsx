import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import type { Tokens } from 'react-native-marked';

import { MAX_FONT_SCALE } from '../../../theme';
import { Stack } from '../../atoms/Stack';
import { Text } from '../../atoms/Text';
import { useLayoutSize } from '../../atoms/useLayoutSize';
import { renderInlineTokens } from './renderInlineTokens';
import { useMarkdownStyles } from './useMarkdownStyles';

const CHARACTER_WIDTH_DP = 8;
const CELL_PADDING_DP = 28;
const MAX_LINE_LENGTH = 22;

export function MarkdownTable({
  header,
  rows,
}: Pick<Tokens.Table, 'header' | 'rows'>): ReactElement {
  const { t } = useTranslation('question');
  const [viewportWidth, measureViewport] = useLayoutSize('width');
  const [tableWidth, measureTable] = useLayoutSize('width');
  const styles = useMarkdownStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const allRows = [header, ...rows];

  // Flexbox has no table layout, so each column's width is estimated from its longest cell.
  const columnWidths = header.map((_, columnIndex) => {
    const maxLength = Math.max(...allRows.map(row => row[columnIndex]?.text.length ?? 0));
    return Math.min(maxLength, MAX_LINE_LENGTH) * CHARACTER_WIDTH_DP * fontScale + CELL_PADDING_DP;
  });

  return (
    <Stack gap="xs" onLayout={measureViewport}>
      <ScrollView
        horizontal
        nestedScrollEnabled
        persistentScrollbar
        style={styles.table}
        contentContainerStyle={styles.tableContent}
      >
        <View role="table" onLayout={measureTable} style={styles.tableContent}>
          {allRows.map((row, rowIndex) => {
            const isHeader = rowIndex === 0;
            return (
              <View key={rowIndex} role="row" style={isHeader ? styles.headerRow : styles.bodyRow}>
                {row.map((cell, columnIndex) => (
                  <Text
                    key={columnIndex}
                    role={isHeader ? 'columnheader' : 'cell'}
                    variant={isHeader ? 'noteStrong' : 'note'}
                    tone={isHeader ? 'heading' : 'text'}
                    align={cell.align ?? 'left'}
                    style={[styles.cell, { width: columnWidths[columnIndex] }]}
                  >
                    {renderInlineTokens(cell.tokens, styles)}
                  </Text>
                ))}
              </View>
            );
          })}
        </View>
      </ScrollView>
      {tableWidth > viewportWidth && (
        <Text variant="footnote" align="right">
          {t('tableScrollHint')}
        </Text>
      )}
    </Stack>
  );
}
