import { Dimensions, PixelRatio } from 'react-native';
import type { TextScaleSource } from '../types/textScale';

export const systemTextScale: TextScaleSource = {
  get: () => PixelRatio.getFontScale(),
  subscribe: (listener) => {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
