import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, MAX_COMPACT_FONT_SCALE } from '../../../../theme';
import { formatNumber } from '../../../../utils/formatNumber';
import { Text } from '../../../atoms/Text';
import type { CalculatorState } from './calculatorState';
import { evaluateExpression, type ExpressionToken } from './evaluateExpression';

function formatToken(token: ExpressionToken): string {
  if (typeof token === 'string') {
    return token;
  }
  const text = formatNumber(token);
  return /^[\d.]+$/.test(text) ? text : `(${text})`;
}

export function CalculatorDisplay({
  tokens,
  angleUnit,
  isEvaluated,
}: CalculatorState): ReactElement {
  const { t } = useTranslation('question');
  const styles = useStyles();
  const result = tokens.length === 0 ? 0 : evaluateExpression(tokens, angleUnit);
  return (
    <View style={styles.display}>
      <Text
        variant="stem"
        align="right"
        numberOfLines={1}
        ellipsizeMode="head"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {tokens.map(formatToken).join('')}
      </Text>
      {result !== null && (
        <Text
          role="status"
          accessibilityLiveRegion="polite"
          variant="display"
          tone={isEvaluated ? 'heading' : 'muted'}
          align="right"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatNumber(result)}
        </Text>
      )}
      {result === null && isEvaluated && (
        <Text role="alert" variant="heading" tone="danger" align="right">
          {t('calculator.error')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  display: {
    minHeight: 82,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.button,
    backgroundColor: colors.selectionFill,
  },
}));
