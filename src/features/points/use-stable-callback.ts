import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function with a constant identity that calls the latest `callback`. For events only. */
export function useStableCallback<Parameters extends unknown[]>(
  callback: (...parameters: Parameters) => void,
): (...parameters: Parameters) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters) => {
    callbackRef.current(...parameters);
  }, []);
}
