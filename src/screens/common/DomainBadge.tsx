import type { ReactElement } from 'react';

import { Badge } from '../../components/atoms/Badge';
import { useAppSelector } from '../../hooks/useStore';
import { selectDomainsById } from '../../store/exams/selectors';

export function DomainBadge({ domainId }: { domainId: string }): ReactElement | null {
  const domain = useAppSelector(state => selectDomainsById(state)[domainId]);
  return domain ? <Badge label={domain.shortName} /> : null;
}
