import { startTransition, useEffect, useState } from "react";

/**
 * False at first, then true in a render that a tap can interrupt. `useDeferredValue` would skip the first step
 * whenever the component mounts in a render that was itself deferred.
 */
export function useAfterFirstFrame(): boolean {
  const [isAfter, setIsAfter] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setIsAfter(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isAfter;
}
