import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@quiltday/core/appearance/palette';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { APP_DIRECTORY } from './projectFiles';

const ANDROID_RESOURCES = 'modules/quiltday-surfaces/android/src/main/res';

function listSurfaceColors({ colors, severityRamp }: Palette) {
  return [
    colors.card,
    colors.ink,
    colors.muted,
    colors.accent,
    colors.onAccent,
    colors.soft,
    ...severityRamp,
  ];
}

function readColors(relativePath: string) {
  const source = readFileSync(path.join(APP_DIRECTORY, relativePath), 'utf8');
  return [...source.matchAll(/(?:#|0x)([0-9A-F]{6})/g)].map(([, hexDigits]) => `#${hexDigits}`);
}

it("gives the iOS widgets and the watch the app's colors", () => {
  const expectedColors = [LIGHT_PALETTE, DARK_PALETTE].flatMap(listSurfaceColors);
  expect(readColors('targets/_shared/Palette.swift')).toEqual(expectedColors);
});

it.each([
  ['values', LIGHT_PALETTE],
  ['values-night', DARK_PALETTE],
])("gives the Android widget the app's colors in %s", (directoryName, palette) => {
  expect(readColors(`${ANDROID_RESOURCES}/${directoryName}/colors.xml`)).toEqual(listSurfaceColors(palette));
});
