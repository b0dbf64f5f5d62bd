import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPathByValue } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '../../../../components/atoms/Text';
import { SplitRow } from '../../../../components/molecules/SplitRow';
import { MAX_FONT_SCALE, useTheme } from '../../../../theme';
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
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const percentSign = (
    <Text aria-hidden tone="muted" style={{ paddingRight: spacing.sm }}>
      %
    </Text>
  );
  return (
    <SplitRow
      gap="md"
      style={{ paddingVertical: spacing.md }}
      trailing={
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
      }
    >
      {children}
    </SplitRow>
  );
}
