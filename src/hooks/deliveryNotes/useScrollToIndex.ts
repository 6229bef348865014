import { useEffect, useRef, useState } from 'react';
import type { FlatList } from 'react-native';

/** Gives the list time to measure a row that has just changed its height. */
const LAYOUT_DELAY_MS = 150;

/** Returns list props that center the row at `index` whenever it changes. -1 scrolls nowhere. */
export function useScrollToIndex<Item>(index: number) {
  const ref = useRef<FlatList<Item>>(null);
  const [measuredIndex, setMeasuredIndex] = useState(0);

  useEffect(() => {
    if (index === -1) return;
    const timer = setTimeout(
      () => ref.current?.scrollToIndex({ index, viewPosition: 0.5 }),
      LAYOUT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [index, measuredIndex]);

  /** A row that was never rendered has no position: scroll towards it, and then try again. */
  function onScrollToIndexFailed(failure: {
    averageItemLength: number;
    highestMeasuredFrameIndex: number;
  }) {
    ref.current?.scrollToOffset({ offset: failure.averageItemLength * index, animated: false });
    setMeasuredIndex(failure.highestMeasuredFrameIndex);
  }

  return { ref, onScrollToIndexFailed };
}
