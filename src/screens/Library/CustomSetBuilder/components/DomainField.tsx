import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Stack } from '../../../../components/atoms/Stack';
import { CheckboxRow } from '../../../../components/molecules/CheckboxRow';
import { ListGroup } from '../../../../components/molecules/ListGroup';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { useAppSelector } from '../../../../hooks/useStore';
import { selectActiveExam } from '../../../../store/exams/selectors';
import { useMatchCounter } from '../hooks/useMatchCounter';
import type { FormPartProps } from './FormPartProps';

export function DomainField({ control }: FormPartProps): ReactElement {
  const { t } = useTranslation('library');
  const { domains } = useAppSelector(selectActiveExam);
  const countMatches = useMatchCounter(control);
  const { field } = useController({ control, name: 'domainIds' });
  const allIds = domains.map(({ id }) => id);
  const isEverySelected = allIds.every(id => field.value.includes(id));

  function setDomainSelection(domainId: string, isSelected: boolean): void {
    field.onChange(allIds.filter(id => (id === domainId ? isSelected : field.value.includes(id))));
  }

  return (
    <Stack gap="sm">
      <SectionHeader
        variant="overline"
        title={t('builder.subjects')}
        link={{
          label: t(isEverySelected ? 'builder.clearAll' : 'builder.selectAll'),
          onPress: () => field.onChange(isEverySelected ? [] : allIds),
        }}
      />
      <ListGroup>
        {domains.map(({ id, shortName }) => (
          <CheckboxRow
            key={id}
            title={shortName}
            subtitle={t('sets.size.questions', { count: countMatches({ domainIds: [id] }) })}
            isChecked={field.value.includes(id)}
            onChange={isChecked => setDomainSelection(id, isChecked)}
          />
        ))}
      </ListGroup>
    </Stack>
  );
}
