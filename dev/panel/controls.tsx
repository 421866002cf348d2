import { useState, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { simulateForeground } from '../services/devAppState';
import type { DevState } from '../services/devState';

export function useDevState<Value>(state: DevState<Value>): Value {
  return useSyncExternalStore(state.subscribe, state.get);
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** Disabled until the promise that `onClick` returns has settled. */
export function PanelButton({ label, onClick }: { label: string; onClick: () => unknown }): ReactNode {
  const [isBusy, setIsBusy] = useState(false);
  function handleClick(): void {
    setIsBusy(true);
    void Promise.resolve(onClick()).finally(() => setIsBusy(false));
  }
  return (
    <button disabled={isBusy} onClick={handleClick}>
      {label}
    </button>
  );
}

interface SelectProps<Value> {
  label: string;
  options: readonly Value[];
}

/** A phone's settings change while the app is in the background, so each change ends with a foreground event. */
export function Select<Value extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value> & { value: Value; onChange: (value: Value) => void }): ReactNode {
  function selectOption(optionIndex: number): void {
    onChange(options[optionIndex] ?? value);
    simulateForeground();
  }
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={String(value)}
        onChange={({ target }) => selectOption(target.selectedIndex)}
      >
        {options.map(String).map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function StateSelect<Value extends string | number | boolean>({
  state,
  ...props
}: SelectProps<NoInfer<Value>> & { state: DevState<Value> }): ReactNode {
  return <Select {...props} value={useDevState(state)} onChange={state.set} />;
}
