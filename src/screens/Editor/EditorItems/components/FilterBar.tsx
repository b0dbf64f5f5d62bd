import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../../../components/molecules/ChipRow';
import { FilterChip } from '../../../../components/organisms/FilterChip';
import type { ItemFilter } from '../../../../services/api/editorApi';
import type { Exam } from '../../../../services/api/types';
import {
  listDomainOptions,
  listExamOptions,
  listStatusOptions,
  listTypeOptions,
} from '../../itemOptions';

const PROBLEMS = ['reported', 'suspectedKey'] as const;

interface FilterBarProps {
  exams: Exam[];
  filter: ItemFilter;
  onChange: (filter: ItemFilter) => void;
}

export function FilterBar({ exams, filter, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation('editor');
  const exam = exams.find(({ id }) => id === filter.examId);
  const problemOptions = PROBLEMS.map(value => ({ value, label: t(`problem.${value}`) }));
  return (
    <ChipRow isScrollable>
      <FilterChip
        label={t('field.exam')}
        unfilteredLabel={t('list.any')}
        options={listExamOptions(exams)}
        value={filter.examId}
        onChange={examId => onChange({ ...filter, examId, domainId: undefined })}
      />
      <FilterChip
        label={t('field.status')}
        unfilteredLabel={t('list.any')}
        options={listStatusOptions()}
        value={filter.status}
        onChange={status => onChange({ ...filter, status })}
      />
      <FilterChip
        label={t('field.problem')}
        unfilteredLabel={t('list.any')}
        options={problemOptions}
        value={filter.problem}
        onChange={problem => onChange({ ...filter, problem })}
      />
      {exam && (
        <FilterChip
          label={t('field.domainId')}
          unfilteredLabel={t('list.any')}
          options={listDomainOptions(exam)}
          value={filter.domainId}
          onChange={domainId => onChange({ ...filter, domainId })}
        />
      )}
      <FilterChip
        label={t('field.type')}
        unfilteredLabel={t('list.any')}
        options={listTypeOptions()}
        value={filter.type}
        onChange={type => onChange({ ...filter, type })}
      />
    </ChipRow>
  );
}
