import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIGN_IN_CODE_LENGTH } from '../../../../../engine/src/index.ts';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { TextInput } from '../../../../components/atoms/TextInput';
import { createStyles } from '../../../../theme';
import { parseCodeText } from '../parseCodeText';

const CELL_INDEXES = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => index);
/** iOS delivers no touch, and so no paste menu, to a view whose opacity is 0.01 or less. */
const MIN_TOUCHABLE_OPACITY = 0.02;

interface CodeInputProps {
  label: string;
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One invisible input over the cells, so that paste, autofill and screen readers see one field. */
export function CodeInput({ label, code, isInvalid, onChange }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <Row aria-hidden>
        {CELL_INDEXES.map(index => (
          <View
            key={index}
            style={[
              styles.cell,
              isFocused && index === code.length && styles.activeCell,
              isInvalid && styles.invalidCell,
            ]}
          >
            <Text variant="title" isTabular>
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        label={label}
        value={code}
        onChangeText={text => onChange(parseCodeText(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, tones }) => ({
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.page,
  },
  activeCell: {
    borderWidth: 2,
    borderColor: colors.selection,
    backgroundColor: colors.selectionFill,
  },
  invalidCell: { borderColor: tones.danger.solid, backgroundColor: tones.danger.surface },
  // The tiny type puts every tap past the text, which keeps the caret at its end.
  input: { opacity: MIN_TOUCHABLE_OPACITY, color: 'transparent', fontSize: 1 },
}));
