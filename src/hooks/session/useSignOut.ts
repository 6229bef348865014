import { useState } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/sessionThunks';

export function useSignOut() {
  const dispatch = useAppDispatch();
  const [isPending, setIsPending] = useState(false);

  return {
    isPending,
    signOut() {
      setIsPending(true);
      void dispatch(signOut());
    },
  };
}
