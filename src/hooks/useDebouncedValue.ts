import {useEffect, useState} from 'react';

const DEFAULT_DELAY_MS = 250;

/** Returns `value` once it has stayed the same for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs: number = DEFAULT_DELAY_MS): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    if (value === debouncedValue) {
      return;
    }
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [debouncedValue, value, delayMs]);
  return debouncedValue;
}
