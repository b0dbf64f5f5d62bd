import { type RefObject, useEffect, useRef, useState } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';

import { useLayoutSize } from '../../../../components/atoms/useLayoutSize';

interface AutoScroll<Row> {
  listRef: RefObject<FlatList<Row> | null>;
  isPaused: boolean;
  /** Leaves the scroll position to the learner until the next exchange starts. */
  pauseScroll: () => void;
  handleContentSizeChange: (width: number, height: number) => void;
  handleListLayout: (event: LayoutChangeEvent) => void;
  handleLastExchangeLayout: (event: LayoutChangeEvent) => void;
}

/** Follows a growing reply until its exchange reaches the top, so it can be read from its start. */
export function useAutoScroll<Row>(lastExchangeId: string | undefined): AutoScroll<Row> {
  const listRef = useRef<FlatList<Row>>(null);
  const [contentHeight, setContentHeight] = useState(0);
  const [listHeight, handleListLayout] = useLayoutSize('height');
  const [exchangeHeight, handleLastExchangeLayout] = useLayoutSize('height');
  const [pausedExchangeId, setPausedExchangeId] = useState<string | null>(null);
  const isPaused = pausedExchangeId === lastExchangeId;

  const offset = Math.max(0, contentHeight - Math.max(listHeight, exchangeHeight));
  useEffect(() => {
    if (lastExchangeId && !isPaused) {
      listRef.current?.scrollToOffset({ offset, animated: false });
    }
  }, [isPaused, lastExchangeId, offset]);

  return {
    listRef,
    isPaused,
    pauseScroll: () => setPausedExchangeId(lastExchangeId ?? null),
    handleContentSizeChange: (_width, height) => setContentHeight(height),
    handleListLayout,
    handleLastExchangeLayout,
  };
}
