import { describe, expect, it } from 'vitest';
import { parseAppLink } from './appLink';

describe('parseAppLink', () => {
  it.each([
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
  ])('opens the %s screen', (screen) => {
    expect(parseAppLink(`quiltday://${screen}`)).toEqual({ kind: 'screen', screen });
  });

  it('opens Today when the path is empty', () => {
    expect(parseAppLink('quiltday://')).toEqual({ kind: 'screen', screen: 'today' });
  });

  it.each(['Quiltday://Trends', 'quiltday:///trends/', 'quiltday://trends?from=mail#top'])(
    'ignores case, extra slashes, query and fragment in %s',
    (url) => {
      expect(parseAppLink(url)).toEqual({ kind: 'screen', screen: 'trends' });
    },
  );

  it.each([
    ['log/bad-day', { kind: 'badDay', value: true }],
    ['log/pain/0', { kind: 'pain', value: 0 }],
    ['log/fatigue/10', { kind: 'fatigue', value: 10 }],
    ['log/fog/4', { kind: 'fog', value: 4 }],
    ['log/sleep/7', { kind: 'sleepQuality', value: 7 }],
  ])('reads %s as a write to confirm', (path, edit) => {
    expect(parseAppLink(`quiltday://${path}`)).toEqual({ kind: 'write', edit });
  });

  it.each([
    'erase',
    'settings/erase',
    'log/pain',
    'log/pain/11',
    'log/pain/-1',
    'log/pain/5.5',
    'log/pain/1e1',
    'log/note/5',
    'log/bad-day/5',
  ])('reports the path %s as invalid', (path) => {
    expect(parseAppLink(`quiltday://${path}`)).toEqual({ kind: 'invalid' });
  });

  it.each(['', 'http://localhost:8081/today', 'https://example.com/quiltday://log/bad-day'])(
    'ignores %j, which has another scheme',
    (url) => {
      expect(parseAppLink(url)).toBeNull();
    },
  );
});
