import { useRef, useState } from 'react';

/** Wraps `action` so that calls are ignored while the promise that it returned is pending. */
export function usePendingAction(action: () => unknown) {
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the next render, so the guard cannot read state.
  const isPendingRef = useRef(false);

  async function runAction() {
    if (isPendingRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, runAction };
}
