import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { useForegroundEffect } from './useForegroundEffect.js';

/** Returns epoch milliseconds, updated at the start of each minute. */
export function useCurrentTime() {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const delayMs = millisecondsInMinute - (Date.now() % millisecondsInMinute);
    const timer = setTimeout(() => setCurrentTime(Date.now()), delayMs);
    return () => clearTimeout(timer);
  }, [currentTime]);

  // Timers are suspended while the app is in the background.
  useForegroundEffect(() => setCurrentTime(Date.now()));

  return currentTime;
}
