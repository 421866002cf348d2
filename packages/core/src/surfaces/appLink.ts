import { z } from 'zod';
import { MAX_RATING } from '../diary/ratings';
import type { SurfaceEdit } from './surfaceEdit';

const linkScreenSchema = z.enum([
  'today',
  'trends',
  'patterns',
  'medications',
  'history',
  'catch-up',
  'questionnaires',
  'appointment',
  'settings',
  'privacy',
]);

export type LinkScreen = z.infer<typeof linkScreenSchema>;

/** Any web page can open a link, so the app must ask for confirmation before it saves a `write`. */
export type AppLink =
  | { kind: 'screen'; screen: LinkScreen }
  | { kind: 'write'; edit: SurfaceEdit }
  /** A `quiltday:` URL whose path is not recognised. */
  | { kind: 'invalid' };

/** Captures the path of a `quiltday:` URL, without its query and fragment. */
const LINK_PATTERN = /^quiltday:([^?#]*)/;

const ratingSegmentSchema = z.string().regex(/^\d+$/).transform(Number).pipe(z.int().max(MAX_RATING));

const pathSegmentsSchema = z.union([
  z.tuple([]).transform((): AppLink => ({ kind: 'screen', screen: 'today' })),
  z.tuple([linkScreenSchema]).transform(([screen]): AppLink => ({ kind: 'screen', screen })),
  z
    .tuple([z.literal('log'), z.literal('bad-day')])
    .transform((): AppLink => ({ kind: 'write', edit: { kind: 'badDay', value: true } })),
  z
    .tuple([z.literal('log'), z.enum(['pain', 'fatigue', 'fog', 'sleep']), ratingSegmentSchema])
    .transform(([, field, value]): AppLink => ({
      kind: 'write',
      edit: { kind: field === 'sleep' ? 'sleepQuality' : field, value },
    })),
]);

/** Returns null when `url` has another scheme. Matching is case-insensitive. */
export function parseAppLink(url: string): AppLink | null {
  const path = LINK_PATTERN.exec(url.toLowerCase())?.[1];
  if (path === undefined) return null;
  const segments = path.split('/').filter((segment) => segment !== '');
  return pathSegmentsSchema.safeParse(segments).data ?? { kind: 'invalid' };
}
