import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAppStateChange } from './useAppStateChange';

const AUTOSAVE_DELAY_MS = 400;

/** State that is saved when edits pause, when the app leaves the foreground, and on unmount. */
export function useAutosave<Value>(
  initialValue: Value,
  save: (value: Value) => void,
): [Value, (value: Value) => void] {
  const [value, setValue] = useState(initialValue);
  const savedValue = useRef(value);

  function saveIfChanged(): void {
    if (value === savedValue.current) return;
    savedValue.current = value;
    save(value);
  }
  const flushValue = useEffectEvent(saveIfChanged);

  useEffect(() => {
    const timer = setTimeout(() => flushValue(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  useEffect(() => () => flushValue(), []);
  useAppStateChange(saveIfChanged);

  return [value, setValue];
}
