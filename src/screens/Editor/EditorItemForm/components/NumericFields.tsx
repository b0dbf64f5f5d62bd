import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';

import { Card } from '../../../../components/atoms/Card';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { useHasLargeText } from '../../../../components/atoms/useHasLargeText';
import { FormTextField } from '../../components/FormTextField';
import type { ItemValues } from '../itemValues';

export function NumericFields({ control }: { control: Control<ItemValues> }): ReactElement {
  const { t } = useTranslation('editor');
  const columnStyle: ViewStyle = useHasLargeText() ? { width: '100%' } : { flex: 1 };
  return (
    <Card>
      {/* The decimal pad of iOS has no minus sign. */}
      <FormTextField
        control={control}
        name="numericAnswer"
        label={t('field.numericAnswer')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <Row gap="md" align="flex-start" shouldWrap>
        <Stack style={columnStyle}>
          <FormTextField
            control={control}
            name="tolerance"
            label={t('field.tolerance')}
            keyboardType="decimal-pad"
          />
        </Stack>
        <Stack style={columnStyle}>
          <FormTextField
            control={control}
            name="unit"
            label={t('field.unit')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Stack>
      </Row>
    </Card>
  );
}
