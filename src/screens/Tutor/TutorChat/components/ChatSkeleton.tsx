import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../../components/atoms/Row';
import { Skeleton } from '../../../../components/atoms/Skeleton';
import { Stack } from '../../../../components/atoms/Stack';

export function ChatSkeleton(): ReactElement {
  const { t } = useTranslation('common');
  return (
    <Stack accessible role="progressbar" aria-label={t('loading')}>
      <Skeleton width="60%" height={46} radius="card" style={{ alignSelf: 'flex-end' }} />
      <Row align="flex-start">
        <Skeleton width={32} height={32} radius="tile" />
        <Stack isFlexible>
          <Skeleton height={240} radius="card" />
        </Stack>
      </Row>
    </Stack>
  );
}
