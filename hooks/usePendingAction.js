import { useRef, useState } from 'react';

/** Returns `[runAction, isPending]`. While `action` runs, further calls are ignored. */
export function usePendingAction(action) {
  const [isPending, setIsPending] = useState(false);
  // State updates too late to stop the second tap of a double tap.
  const isRunningRef = useRef(false);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
