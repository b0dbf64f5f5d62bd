import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../theme';
import { Card } from '../atoms/Card';
import { Row } from '../atoms/Row';
import { Skeleton } from '../atoms/Skeleton';
import { Stack } from '../atoms/Stack';

interface ListSkeletonProps {
  rowCount?: number;
  hasIcons?: boolean;
}

export function ListSkeleton({ rowCount = 5, hasIcons = true }: ListSkeletonProps): ReactElement {
  const { t } = useTranslation('common');
  const { spacing } = useTheme();
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-busy
      style={{ gap: spacing.xl }}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md">
          {hasIcons && <Skeleton width={42} height={42} radius="tile" />}
          <Stack gap="sm" isFlexible>
            <Skeleton width={index % 2 === 0 ? '72%' : '56%'} />
            <Skeleton width="40%" height={10} />
          </Stack>
        </Row>
      ))}
    </Card>
  );
}
