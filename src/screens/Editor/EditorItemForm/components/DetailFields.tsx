import type { ReactElement } from 'react';
import { type Control, Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AUTHORED_DIFFICULTY } from '../../../../../engine/src/index.ts';
import { Card } from '../../../../components/atoms/Card';
import { Stack } from '../../../../components/atoms/Stack';
import { ChipGroup } from '../../../../components/molecules/ChipGroup';
import { Field } from '../../../../components/molecules/Field';
import { SegmentedControl } from '../../../../components/molecules/SegmentedControl';
import type { Exam } from '../../../../services/api/types';
import { FormTextField } from '../../components/FormTextField';
import { getDifficultyRating, listDifficultyOptions, listStatusOptions } from '../../itemOptions';
import type { ItemValues } from '../itemValues';

interface DetailFieldsProps {
  control: Control<ItemValues>;
  exam: Exam;
  isNew: boolean;
}

export function DetailFields({ control, exam, isNew }: DetailFieldsProps): ReactElement {
  const { t } = useTranslation('editor');
  const domainId = useWatch({ control, name: 'domainId' });
  const topics = exam.domains.find(({ id }) => id === domainId)?.topics ?? [];
  return (
    <Card>
      <Stack gap="xs">
        <FormTextField control={control} name="topic" label={t('field.topic')} />
        {topics.length > 0 && (
          <Controller
            control={control}
            name="topic"
            render={({ field }) => (
              <ChipGroup
                label={t('form.topicSuggestions')}
                options={topics.map(topic => ({ value: topic, label: topic }))}
                value={field.value}
                onChange={field.onChange}
                isScrollable
              />
            )}
          />
        )}
      </Stack>
      <Controller
        control={control}
        name="difficulty"
        render={({ field }) => (
          <Field label={t('field.difficulty')} hint={t('form.difficultyHint')}>
            <SegmentedControl
              label={t('field.difficulty')}
              options={listDifficultyOptions()}
              value={getDifficultyRating(field.value)}
              onChange={rating => field.onChange(AUTHORED_DIFFICULTY[rating])}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="status"
        render={({ field }) => (
          <Field label={t('field.status')} hint={t(`form.statusHint.${field.value}`)}>
            <SegmentedControl
              label={t('field.status')}
              options={listStatusOptions()}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      {isNew && (
        <FormTextField
          control={control}
          name="externalId"
          label={t('field.externalId')}
          hint={t('form.externalIdHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </Card>
  );
}
