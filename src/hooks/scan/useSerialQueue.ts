import { useEffect, useEffectEvent, useState } from 'react';

/** Passes items to `process` one at a time. Each call sees the state that the last one set. */
export function useSerialQueue<Item>(process: (item: Item) => Promise<void>) {
  // Each item is wrapped, so that two equal items are still two entries.
  const [entries, setEntries] = useState<{ item: Item }[]>([]);
  const firstEntry = entries.at(0);
  const processItem = useEffectEvent(process);

  useEffect(() => {
    if (!firstEntry) return;
    void processItem(firstEntry.item).finally(() =>
      setEntries((current) => current.filter((entry) => entry !== firstEntry)),
    );
  }, [firstEntry]);

  return {
    enqueue: (item: Item) => setEntries((current) => [...current, { item }]),
    isProcessing: firstEntry !== undefined,
  };
}
