import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Stack } from '../../../../components/atoms/Stack';
import { SelectField } from '../../../../components/organisms/SelectField';
import { useAppSelector } from '../../../../hooks/useStore';
import { RequiredTextField } from '../../components/RequiredTextField';
import { CHARACTER_LIMITS, type FlashcardValues } from '../flashcardSchema';

const SIDES = ['front', 'back'] as const;
const NO_DOMAIN_VALUE = 'none';

interface FlashcardFieldsProps {
  control: Control<FlashcardValues>;
  examId: string;
}

export function FlashcardFields({ control, examId }: FlashcardFieldsProps): ReactElement {
  const { t } = useTranslation('library', { keyPrefix: 'editor' });
  const domains = useAppSelector(state => state.exams.examsById[examId]?.domains) ?? [];
  const { field: domainField } = useController({ control, name: 'domainId' });

  return (
    <Stack gap="lg">
      {SIDES.map(side => (
        <RequiredTextField
          key={side}
          multiline
          control={control}
          name={side}
          label={t(`${side}.label`)}
          placeholder={t(`${side}.placeholder`)}
          hint={t(`${side}.hint`)}
          requiredMessage={t(`${side}.required`)}
          characterLimit={CHARACTER_LIMITS[side]}
        />
      ))}
      <SelectField
        label={t('subject')}
        options={[
          { value: NO_DOMAIN_VALUE, label: t('noSubject') },
          ...domains.map(({ id, shortName }) => ({ value: id, label: shortName })),
        ]}
        value={domainField.value ?? NO_DOMAIN_VALUE}
        onChange={value => domainField.onChange(value === NO_DOMAIN_VALUE ? null : value)}
      />
    </Stack>
  );
}
