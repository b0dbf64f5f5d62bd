import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';

import { Button } from '../../../components/atoms/Button';
import { useStartPractice } from '../../../hooks/useStartPractice';
import { startDomainPractice } from '../../../store/practice/adaptiveThunks';

interface PracticeDomainButtonProps {
  label: string;
  domainId: string;
}

export function PracticeDomainButton({ label, domainId }: PracticeDomainButtonProps): ReactElement {
  const { startPractice, isStarting } = useStartPractice();
  return (
    <Button
      variant="paleLime"
      label={label}
      trailingIcon={ArrowRight}
      isLoading={isStarting}
      onPress={() => startPractice(startDomainPractice(domainId))}
    />
  );
}
