import { MS_PER_HOUR } from '@quiltday/core/calendar/wallClock';
import { MAX_RATING, RATING_FIELDS, type RatingField } from '@quiltday/core/diary/ratings';
import type { SurfaceEdit } from '@quiltday/core/surfaces/surfaceEdit';
import { useState, type ReactNode } from 'react';
import { devClock } from '../services/devClock';
import { openDevLink } from '../services/devLinks';
import {
  inboxFiles,
  quarantinedFiles,
  sendCorruptFile,
  sendSurfaceTap,
  surfaceSnapshot,
} from '../services/devSurfaces';
import { PanelButton, Section, Select, useDevState } from './controls';

const SOURCES = ['widget', 'watch', 'shortcut'] as const;
const RATINGS = [...Array(MAX_RATING + 1).keys()];

export function SurfacesSection(): ReactNode {
  const [kind, setKind] = useState<RatingField | 'badDay'>('pain');
  const [rating, setRating] = useState(6);
  const [ageHours, setAgeHours] = useState(0);
  const [url, setUrl] = useState('quiltday://history');
  const snapshot = useDevState(surfaceSnapshot);
  const inboxCount = useDevState(inboxFiles).length;
  const quarantinedCount = useDevState(quarantinedFiles).length;
  const edit: SurfaceEdit = kind === 'badDay' ? { kind, value: true } : { kind, value: rating };

  return (
    <Section title="Widgets, watch and shortcuts">
      <Select label="Tap" options={[...RATING_FIELDS, 'badDay']} value={kind} onChange={setKind} />
      <Select label="Rating" options={RATINGS} value={rating} onChange={setRating} />
      <Select label="Hours ago" options={[0, 1, 24]} value={ageHours} onChange={setAgeHours} />
      {SOURCES.map((source) => (
        <PanelButton
          key={source}
          label={`Send from ${source}`}
          onClick={() => sendSurfaceTap(source, edit, devClock.getTime() - ageHours * MS_PER_HOUR)}
        />
      ))}
      <PanelButton label="Send a damaged file" onClick={sendCorruptFile} />
      <p>
        {inboxCount} in the inbox, {quarantinedCount} quarantined.
      </p>
      <details>
        <summary>Snapshot</summary>
        <pre data-testid="snapshot">{JSON.stringify(snapshot, null, 1)}</pre>
      </details>
      <label>
        Link
        <input value={url} onChange={({ target }) => setUrl(target.value)} />
      </label>
      <PanelButton label="Open the link" onClick={() => openDevLink(url)} />
    </Section>
  );
}
