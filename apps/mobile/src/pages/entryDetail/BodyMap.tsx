import {
  BODY_FIGURE_HEIGHT,
  BODY_FIGURE_WIDTH,
  BODY_SIDES,
  BODY_VIEWS,
  listBodyShapes,
} from '@quiltday/core/appearance/bodyFigure';
import { getSeverityColor } from '@quiltday/core/appearance/palette';
import type { Region } from '@quiltday/core/diary/regions';
import { capitalizeFirst } from '@quiltday/core/text/formatWords';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Fill, Row } from '../../components/Layout';
import { Caption, Text } from '../../components/Text';
import { useTheme } from '../../contexts/ThemeContext';

interface BodyMapProps {
  regions: readonly Region[];
  onToggle: (region: Region) => void;
}

const SELECTED_SEVERITY = 8;

/** Each shape also has a wide invisible outline underneath, so a tap just outside a limb still selects it. */
const HIT_STROKE_WIDTH = 18;

/** Hidden from screen readers, which use the equivalent list. */
export function BodyMap({ regions, onToggle }: BodyMapProps): ReactNode {
  const theme = useTheme();
  const { colors } = theme;
  const selectedColor = getSeverityColor(theme, SELECTED_SEVERITY);
  return (
    <Row aria-hidden gap="xs">
      {BODY_VIEWS.map((view) => (
        <Fill key={view}>
          <View style={styles.figure}>
            <Row spread style={styles.sideLabels}>
              {BODY_SIDES[view].map((side) => (
                <Text key={side} preset="small" color="muted">
                  {capitalizeFirst(side)}
                </Text>
              ))}
            </Row>
            <Svg width="100%" height="100%" viewBox={`0 0 ${BODY_FIGURE_WIDTH} ${BODY_FIGURE_HEIGHT}`}>
              {listBodyShapes(view).map(({ region, path, transform }) => (
                <Path
                  key={`${region} hit area`}
                  d={path}
                  transform={transform}
                  fill={colors.card}
                  stroke={colors.card}
                  strokeWidth={HIT_STROKE_WIDTH}
                  strokeLinejoin="round"
                  onPress={() => onToggle(region)}
                />
              ))}
              {listBodyShapes(view).map(({ region, path, transform }) => (
                <Path
                  key={region}
                  testID={`${view} ${region}`}
                  d={path}
                  transform={transform}
                  fill={regions.includes(region) ? selectedColor : colors.soft}
                  stroke={regions.includes(region) ? selectedColor : colors.muted}
                  strokeLinejoin="round"
                  onPress={() => onToggle(region)}
                />
              ))}
            </Svg>
          </View>
          <Caption align="center">{capitalizeFirst(view)}</Caption>
        </Fill>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { height: 320, marginBottom: 6 },
  sideLabels: { position: 'absolute', top: 20, left: 4, right: 4, zIndex: 1, pointerEvents: 'none' },
});
