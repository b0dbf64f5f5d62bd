import { type Control, useWatch } from 'react-hook-form';

import { matchCustomSetItems } from '../../../../../engine/src/index.ts';
import { useAppSelector } from '../../../../hooks/useStore';
import { selectCustomSetPool } from '../../../../store/customSets/selectors';
import type { CustomSetValues } from './useCustomSetForm';

/** Returns a function that counts the items matching the form, with `overrides` applied. */
export function useMatchCounter(
  control: Control<CustomSetValues>,
): (overrides?: Partial<CustomSetValues>) => number {
  const pool = useAppSelector(selectCustomSetPool);
  const [domainIds, mode, source] = useWatch({ control, name: ['domainIds', 'mode', 'source'] });
  return overrides =>
    matchCustomSetItems({ ...pool, domainIds, mode, source, ...overrides }).length;
}
