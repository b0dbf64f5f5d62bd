import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/molecules/TextField';

interface RequiredTextFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  placeholder: string;
  hint?: string;
  requiredMessage: string;
  characterLimit: number;
  multiline?: boolean;
}

/** A form field whose schema requires 1 to `characterLimit` characters. */
export function RequiredTextField<Values extends FieldValues>({
  control,
  name,
  requiredMessage,
  ...fieldProps
}: RequiredTextFieldProps<Values>): ReactElement {
  const { t } = useTranslation('library');
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const excessLength = value.trim().length - fieldProps.characterLimit;
  const errorMessage =
    excessLength > 0 ? t('tooLong', { count: excessLength }) : fieldState.error && requiredMessage;
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={errorMessage}
    />
  );
}
