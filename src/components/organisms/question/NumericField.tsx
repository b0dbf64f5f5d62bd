import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { parseNumericAnswer } from '../../../../engine/src/index.ts';
import { createStyles } from '../../../theme';
import { Text } from '../../atoms/Text';
import { Field } from '../../molecules/Field';

interface NumericFieldProps {
  text: string;
  unit: string | null;
}

/** Shows what `NumericKeypad` enters. The system keypad on iOS has no minus or slash. */
export function NumericField({ text, unit }: NumericFieldProps): ReactElement {
  const { t } = useTranslation('question');
  const styles = useStyles();
  // Text that one more digit would complete, such as "-" or "3/", is not an error.
  const isInvalid =
    parseNumericAnswer(text) === null &&
    (/\d$/.test(text) || parseNumericAnswer(`${text}1`) === null);

  return (
    <Field error={isInvalid ? t('numeric.invalid') : null}>
      <View
        accessible
        role="status"
        aria-live="polite"
        aria-label={t('numeric.label', {
          value: text === '' ? t('numeric.empty') : `${text} ${unit ?? ''}`.trim(),
        })}
        style={styles.field}
      >
        <View style={styles.entry}>
          <Text variant="display" style={styles.text}>
            {text.replace(/-/g, '−')}
          </Text>
          <View style={styles.caret} />
          {text === '' && (
            <Text variant="choice" tone="muted" style={styles.text}>
              {t('numeric.placeholder')}
            </Text>
          )}
        </View>
        {unit ? (
          <Text variant="bodyStrong" tone="muted">
            {unit}
          </Text>
        ) : null}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  field: {
    minHeight: 66,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: colors.selection,
    backgroundColor: colors.selectionFill,
  },
  entry: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 3 },
  text: { flexShrink: 1 },
  caret: { width: 2, height: 30, backgroundColor: colors.selection },
}));
