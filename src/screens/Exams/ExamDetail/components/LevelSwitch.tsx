import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../../components/molecules/SegmentedControl';
import type { Exam } from '../../../../services/api/types';

interface LevelSwitchProps {
  exam: Exam;
  catalog: Exam[];
  onChange: (examId: string) => void;
}

/** Moves between the levels of a family, such as Civil Service. */
export function LevelSwitch({ exam, catalog, onChange }: LevelSwitchProps): ReactElement | null {
  const { t } = useTranslation('exams', { keyPrefix: 'picker' });
  const familyName = exam.family?.name;
  const options = catalog.flatMap(({ id, family }) =>
    family && family.name === familyName ? [{ value: id, label: family.levelName }] : [],
  );
  if (options.length < 2) {
    return null;
  }
  return (
    <SegmentedControl
      label={t('level', { exam: familyName })}
      options={options}
      value={exam.id}
      onChange={onChange}
    />
  );
}
