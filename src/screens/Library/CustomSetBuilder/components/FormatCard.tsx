import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  MAX_CUSTOM_SET_COUNT,
  MAX_FREE_CUSTOM_SET_COUNT,
  MIN_CUSTOM_SET_COUNT,
} from '../../../../../engine/src/index.ts';
import { Card } from '../../../../components/atoms/Card';
import { Divider } from '../../../../components/atoms/Divider';
import { Text } from '../../../../components/atoms/Text';
import { Field } from '../../../../components/molecules/Field';
import { SegmentedControl } from '../../../../components/molecules/SegmentedControl';
import { SplitRow } from '../../../../components/molecules/SplitRow';
import { Stepper } from '../../../../components/molecules/Stepper';
import { useProGate } from '../../../../hooks/useProGate';
import { useAppSelector } from '../../../../hooks/useStore';
import { selectIsPro } from '../../../../store/account/selectors';
import { MODES } from '../hooks/useCustomSetForm';
import type { FormPartProps } from './FormPartProps';

const COUNT_STEP = 5;
const COUNT_RANGE = { min: MIN_CUSTOM_SET_COUNT, max: MAX_CUSTOM_SET_COUNT };

/** The set's mode and count. */
export function FormatCard({ control }: FormPartProps): ReactElement {
  const { t } = useTranslation('library');
  const runIfPro = useProGate();
  const isPro = useAppSelector(selectIsPro);
  const { field: mode } = useController({ control, name: 'mode' });
  const { field: count } = useController({ control, name: 'count' });

  function changeCount(newCount: number): void {
    const isProRequired = newCount > count.value && newCount > MAX_FREE_CUSTOM_SET_COUNT;
    if (isProRequired) {
      runIfPro('customSet', () => count.onChange(newCount));
    } else {
      count.onChange(newCount);
    }
  }

  return (
    <Card>
      <Field hint={t(`builder.modeHint.${mode.value}`)}>
        <SegmentedControl
          label={t('builder.mode')}
          options={MODES.map(value => ({ value, label: t(`sets.mode.${value}`) }))}
          value={mode.value}
          onChange={mode.onChange}
        />
      </Field>
      <Divider />
      <SplitRow
        trailing={
          <Stepper
            {...COUNT_RANGE}
            label={t('builder.count')}
            step={COUNT_STEP}
            value={count.value}
            onChange={changeCount}
          />
        }
      >
        <Text variant="bodyStrong">{t('builder.count')}</Text>
        <Text variant="caption">
          {isPro
            ? t('builder.countHint', COUNT_RANGE)
            : t('builder.freeCountHint', { ...COUNT_RANGE, freeMax: MAX_FREE_CUSTOM_SET_COUNT })}
        </Text>
      </SplitRow>
    </Card>
  );
}
