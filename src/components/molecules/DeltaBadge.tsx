import type { ReactElement } from 'react';

import { Badge } from '../atoms/Badge';

/** `points` is a change in percentage points. */
export function DeltaBadge({ points }: { points: number }): ReactElement {
  const roundedPoints = Math.round(points);
  if (roundedPoints > 0) {
    return <Badge label={`+${roundedPoints}`} tone="success" />;
  }
  if (roundedPoints < 0) {
    return <Badge label={`−${-roundedPoints}`} tone="danger" />;
  }
  return <Badge label="±0" />;
}
