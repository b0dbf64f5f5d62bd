import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/atoms/Badge';
import type { ItemStatus } from '../../../services/api/editorApi';
import type { Tone } from '../../../theme';

const STATUS_TONES: Record<ItemStatus, Tone> = {
  draft: 'info',
  published: 'success',
  retired: 'neutral',
};

export function StatusBadge({ status }: { status: ItemStatus }): ReactElement {
  const { t } = useTranslation('editor');
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
