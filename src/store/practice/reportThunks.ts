import { v4 as createUuid } from 'uuid';

import type { Item, Schemas } from '../../services/api/types';
import { mutationEnqueued } from '../outbox/slice';
import type { AppThunk } from '../types';

type ReportContent = Pick<Schemas['CreateItemReportRequest'], 'reason' | 'comment'>;

export function reportItem(item: Item, content: ReportContent): AppThunk {
  return dispatch => {
    const report = { ...content, id: createUuid(), itemId: item.id, itemRevision: item.revision };
    dispatch(mutationEnqueued({ kind: 'reportItem', report }));
  };
}
