import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPathByValue } from 'react-hook-form';
import { View } from 'react-native';

import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { useCompactFontScale } from '../../../../components/atoms/useCompactFontScale';
import { useTheme } from '../../../../theme';
import { FormTextField } from '../../components/FormTextField';
import type { BlueprintValues } from '../blueprintValues';

const FIELD_WIDTH_DP = 96;

interface PercentRowProps {
  control: Control<BlueprintValues>;
  name: FieldPathByValue<BlueprintValues, string>;
  label: string;
  onEndEditing?: () => void;
  /** The visible description, beside the field. */
  children: ReactNode;
}

export function PercentRow({
  control,
  name,
  label,
  onEndEditing,
  children,
}: PercentRowProps): ReactElement {
  const { spacing } = useTheme();
  const fontScale = useCompactFontScale();
  const percentSign = (
    <Text aria-hidden tone="muted" style={{ paddingRight: spacing.sm }}>
      %
    </Text>
  );
  return (
    <Row gap="md" style={{ paddingVertical: spacing.md }}>
      <Stack gap="xs" isFlexible>
        {children}
      </Stack>
      <View style={{ width: FIELD_WIDTH_DP * fontScale }}>
        <FormTextField
          control={control}
          name={name}
          label={label}
          isLabelHidden
          keyboardType="decimal-pad"
          selectTextOnFocus
          action={percentSign}
          onEndEditing={onEndEditing}
        />
      </View>
    </Row>
  );
}
