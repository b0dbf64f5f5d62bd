import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';

import type { ItemFilter } from '../../../../services/api/editorApi';
import { useFetchItemIds } from '../../hooks/useEditorItems';

export interface ItemSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  isSelectingAll: boolean;
  startSelection(): void;
  endSelection(): void;
  toggleItem(itemId: string): void;
  /** Selects every match of the filter, including those of pages that are not loaded. */
  selectAllItems(): void;
}

/** A selection applies only under the filter that it was made with, so it never holds a hidden item. */
export function useItemSelection(filter: ItemFilter): ItemSelection {
  const [selection, setSelection] = useState<{ filterKey: string; ids: Set<string> } | null>(null);
  const idRequest = useFetchItemIds();
  const filterKey = hashKey([filter]);
  const selectedIds = selection?.filterKey === filterKey ? selection.ids : null;

  function selectIds(ids: Iterable<string>): void {
    setSelection({ filterKey, ids: new Set(ids) });
  }

  return {
    selectedIds,
    isSelectingAll: idRequest.isPending,
    startSelection: () => selectIds([]),
    endSelection() {
      idRequest.reset();
      setSelection(null);
    },
    toggleItem(itemId) {
      const ids = new Set(selectedIds);
      if (ids.has(itemId)) {
        ids.delete(itemId);
      } else {
        ids.add(itemId);
      }
      selectIds(ids);
    },
    selectAllItems: () => idRequest.mutate(filter, { onSuccess: selectIds }),
  };
}
