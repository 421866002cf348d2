import type { ReactNode } from 'react';
import { HEALTH_MODES, healthHistoryDayCount, healthMode, todaySteps } from '../services/devHealthStore';
import { Section, StateSelect } from './controls';

export function HealthSection(): ReactNode {
  return (
    <Section title="Health store">
      <StateSelect label="Health access" state={healthMode} options={HEALTH_MODES} />
      <StateSelect label="Days of health history" state={healthHistoryDayCount} options={[1, 5, 365]} />
      <StateSelect label="Steps today" state={todaySteps} options={[2100, 12000]} />
    </Section>
  );
}
