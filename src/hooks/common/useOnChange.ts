import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onChange` when `value` changes from one defined value to another. */
export function useOnChange(value: string | number | undefined, onChange: () => unknown): void {
  const previousValue = useRef(value);
  const notifyChange = useEffectEvent(onChange);

  useEffect(() => {
    if (
      value !== undefined &&
      previousValue.current !== undefined &&
      value !== previousValue.current
    ) {
      notifyChange();
    }
    previousValue.current = value;
  }, [value]);
}
