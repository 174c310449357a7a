import { useEffect, useState } from 'react';

import { MINUTE_MS } from '../../domain/dates.js';

/** Returns the current time, and renders again every `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS) {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
