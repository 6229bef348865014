import { useState } from 'react';

import { useWrite, type WriteOptions } from '@/hooks/core/useWrite';

/** A write whose last body can be sent again while the server's answer to it is missing. */
export function useStockWrite<Body, Result>(options: WriteOptions<Body, Result>) {
  const write = useWrite(options);
  const [lastBody, setLastBody] = useState<Body>();

  function submit(body: Body) {
    setLastBody(body);
    void write.submit(body);
  }

  return {
    submit,
    isPending: write.isPending,
    /** Defined while it is unknown whether the server applied the write. */
    retry: write.isUnanswered && lastBody ? () => submit(lastBody) : undefined,
  };
}

export type StockWriteStatus = Pick<ReturnType<typeof useStockWrite>, 'isPending' | 'retry'>;
