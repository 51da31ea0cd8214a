import { useEffect, useState } from 'react';

/** False until this long after the component first appeared. */
export const useDelayPassed = (delayMs: number): boolean => {
  const [passed, setPassed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setPassed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return passed;
};
