import { useEffect, useState } from 'react';

import { MAX_VIDEO_SECONDS } from '../../constants/media';

const UPDATE_INTERVAL_MS = 100;

/** The fractional seconds left of a recording that began at startTimeMs. */
export function useRemainingSeconds(startTimeMs: number): number {
  const [nowMs, setNowMs] = useState(startTimeMs);
  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return Math.max(0, MAX_VIDEO_SECONDS - (nowMs - startTimeMs) / 1000);
}
