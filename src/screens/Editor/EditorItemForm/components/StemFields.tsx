import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_STEM_LENGTH } from '../../../../../engine/src/index.ts';
import { Card } from '../../../../components/atoms/Card';
import { SegmentedControl } from '../../../../components/molecules/SegmentedControl';
import { SelectField } from '../../../../components/organisms/SelectField';
import type { Exam } from '../../../../services/api/types';
import { FormTextField } from '../../components/FormTextField';
import { listDomainOptions, listTypeOptions } from '../../itemOptions';
import type { ItemValues } from '../itemValues';

interface StemFieldsProps {
  control: Control<ItemValues>;
  exam: Exam;
}

export function StemFields({ control, exam }: StemFieldsProps): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <Card>
      <Controller
        control={control}
        name="type"
        rules={{ deps: ['choices', 'correctKeys', 'numericAnswer', 'tolerance'] }}
        render={({ field }) => (
          <SegmentedControl
            label={t('field.type')}
            options={listTypeOptions()}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="domainId"
        render={({ field, fieldState }) => (
          <SelectField
            label={t('field.domainId')}
            options={listDomainOptions(exam)}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="stem"
        label={t('field.stem')}
        hint={t('form.stemHint')}
        characterLimit={MAX_STEM_LENGTH}
        multiline
      />
    </Card>
  );
}
