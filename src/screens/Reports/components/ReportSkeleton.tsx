import type { ReactElement } from 'react';

import { Card } from '../../../components/atoms/Card';
import { Skeleton } from '../../../components/atoms/Skeleton';
import { Stack } from '../../../components/atoms/Stack';
import { ListSkeleton } from '../../../components/molecules/ListSkeleton';

export function ReportSkeleton(): ReactElement {
  return (
    <Stack>
      <Card>
        <Skeleton width="35%" />
        <Skeleton width="55%" height={40} />
        <Skeleton height={96} />
      </Card>
      <ListSkeleton rowCount={4} hasIcons={false} />
    </Stack>
  );
}
