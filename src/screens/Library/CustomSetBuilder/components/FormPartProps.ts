import type { Control } from 'react-hook-form';

import type { CustomSetValues } from '../hooks/useCustomSetForm';

export interface FormPartProps {
  control: Control<CustomSetValues>;
}
