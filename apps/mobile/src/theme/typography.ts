import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import type { TextStyle } from 'react-native';

export const FONT_SOURCES = { Figtree_400Regular, Figtree_600SemiBold, Fraunces_600SemiBold };

interface PresetDefinition {
  fontFamily: keyof typeof FONT_SOURCES;
  fontSize: number;
  lineHeight: number;
  /** Larger presets grow less, as the platforms' own type ramps do, so that long words still fit. */
  maxScale: number;
}

const TEXT_PRESETS = {
  display: { fontFamily: 'Fraunces_600SemiBold', fontSize: 44, lineHeight: 54, maxScale: 1.3 },
  title: { fontFamily: 'Fraunces_600SemiBold', fontSize: 30, lineHeight: 38, maxScale: 1.3 },
  headline: { fontFamily: 'Fraunces_600SemiBold', fontSize: 20, lineHeight: 26, maxScale: 1.6 },
  body: { fontFamily: 'Figtree_400Regular', fontSize: 16, lineHeight: 22, maxScale: 2 },
  strong: { fontFamily: 'Figtree_600SemiBold', fontSize: 16, lineHeight: 22, maxScale: 2 },
  caption: { fontFamily: 'Figtree_400Regular', fontSize: 14, lineHeight: 19, maxScale: 2 },
  captionStrong: { fontFamily: 'Figtree_600SemiBold', fontSize: 14, lineHeight: 19, maxScale: 2 },
  small: { fontFamily: 'Figtree_400Regular', fontSize: 12, lineHeight: 16, maxScale: 1.3 },
  smallStrong: { fontFamily: 'Figtree_600SemiBold', fontSize: 12, lineHeight: 16, maxScale: 1.3 },
} satisfies Record<string, PresetDefinition>;

export type TextPreset = keyof typeof TEXT_PRESETS;

export function getTextStyle(preset: TextPreset, textScale: number): TextStyle {
  const { fontFamily, fontSize, lineHeight, maxScale } = TEXT_PRESETS[preset];
  const scale = Math.min(textScale, maxScale);
  return { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}
