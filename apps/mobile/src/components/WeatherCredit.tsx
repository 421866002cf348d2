import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { openExternalUrl } from './ExternalLink';
import { Caption } from './Text';
import { Touchable } from './Touchable';

/** Open-Meteo's licence requires this link wherever its data is displayed. */
export function WeatherCredit(): ReactNode {
  return (
    <Touchable role="link" onPress={() => openExternalUrl('https://open-meteo.com/')} style={styles.link}>
      <Caption style={styles.text}>Weather data by Open-Meteo.com</Caption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center', alignSelf: 'flex-start' },
  text: { textDecorationLine: 'underline' },
});
