import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../../components/atoms/Text';
import { TextInput } from '../../../../components/atoms/TextInput';
import { createStyles } from '../../../../theme';

const MAX_HEIGHT_DP = 114;

interface MessageInputProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** A multiline capsule. An invisible copy of its text or placeholder sets its height. */
export function MessageInput(inputProps: MessageInputProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.capsule}>
      <Text aria-hidden variant="choice" style={[styles.text, styles.invisible]}>
        {`${inputProps.value || inputProps.placeholder} `}
      </Text>
      <TextInput
        {...inputProps}
        multiline
        textAlignVertical="top"
        style={[StyleSheet.absoluteFill, styles.text]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing, typography }) => ({
  capsule: {
    flex: 1,
    maxHeight: MAX_HEIGHT_DP,
    borderRadius: radii.sheet,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
  text: {
    paddingHorizontal: spacing.lg,
    paddingVertical: (sizes.touchTarget - typography.choice.lineHeight) / 2,
    lineHeight: typography.choice.lineHeight,
  },
  invisible: { opacity: 0 },
}));
