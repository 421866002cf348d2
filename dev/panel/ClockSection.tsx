import { MS_PER_DAY } from '@quiltday/core/calendar/day';
import { MS_PER_HOUR, toWallClock } from '@quiltday/core/calendar/wallClock';
import { useSyncExternalStore, type ReactNode } from 'react';
import { simulateForeground } from '../services/devAppState';
import { clockOffsetMs, devClock } from '../services/devClock';
import { PanelButton, Section } from './controls';

const STEPS_MS = {
  '+1 hour': MS_PER_HOUR,
  '+1 day': MS_PER_DAY,
  '+1 week': 7 * MS_PER_DAY,
  '+30 days': 30 * MS_PER_DAY,
};

function setClockOffset(offsetMs: number): void {
  clockOffsetMs.set(offsetMs);
  simulateForeground();
}

function getInputValue(): string {
  const { date, time } = toWallClock(devClock.getTime());
  return `${date}T${time}`;
}

export function ClockSection(): ReactNode {
  const inputValue = useSyncExternalStore(devClock.subscribe, getInputValue);
  return (
    <Section title="Clock">
      <label>
        Date and time
        <input
          required
          type="datetime-local"
          min="2000-01-01T00:00"
          max="2099-12-31T23:59"
          value={inputValue}
          onChange={({ target }) =>
            target.validity.valid && setClockOffset(new Date(target.value).getTime() - Date.now())
          }
        />
      </label>
      {Object.entries(STEPS_MS).map(([label, stepMs]) => (
        <PanelButton key={label} label={label} onClick={() => setClockOffset(clockOffsetMs.get() + stepMs)} />
      ))}
      <PanelButton label="Real time" onClick={() => setClockOffset(0)} />
    </Section>
  );
}
