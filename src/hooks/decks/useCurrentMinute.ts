import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

const MINUTE_MS = 60_000;

/** Returns the current time, updated on focus and then once a minute. */
export function useCurrentMinute(): Date {
  const [now, setNow] = useState(() => new Date());

  useFocusEffect(
    useCallback(() => {
      setNow(new Date());
      const intervalId = setInterval(() => setNow(new Date()), MINUTE_MS);
      return () => clearInterval(intervalId);
    }, [])
  );

  return now;
}
