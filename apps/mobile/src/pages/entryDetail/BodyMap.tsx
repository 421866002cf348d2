import {
  BODY_FIGURE_HEIGHT,
  BODY_FIGURE_WIDTH,
  BODY_SIDES,
  BODY_VIEWS,
  listBodyShapes,
  type BodyView,
} from '@quiltday/core/appearance/bodyFigure';
import { getSeverityColor } from '@quiltday/core/appearance/palette';
import type { Region } from '@quiltday/core/diary/regions';
import { capitalizeFirst } from '@quiltday/core/text/formatWords';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Fill, Row } from '../../components/Layout';
import { Caption, Text } from '../../components/Text';
import { useTheme } from '../../contexts/ThemeContext';
import { PRESSED_OPACITY } from '../../theme/metrics';

interface BodyMapProps {
  regions: readonly Region[];
  onToggle: (region: Region) => void;
}

const SELECTED_SEVERITY = 8;

function BodyFigure({ view, regions, onToggle }: BodyMapProps & { view: BodyView }): ReactNode {
  const theme = useTheme();
  const [pressedRegion, setPressedRegion] = useState<Region | null>(null);
  const selectedColor = getSeverityColor(theme, SELECTED_SEVERITY);
  const shapes = listBodyShapes(view);
  return (
    <View style={styles.figure}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${BODY_FIGURE_WIDTH} ${BODY_FIGURE_HEIGHT}`}>
        {shapes.map(({ region, path, transform }) => (
          <Path
            key={region}
            d={path}
            transform={transform}
            fill={regions.includes(region) ? selectedColor : theme.colors.soft}
            stroke={regions.includes(region) ? selectedColor : theme.colors.muted}
            strokeLinejoin="round"
            opacity={region === pressedRegion ? PRESSED_OPACITY : 1}
          />
        ))}
      </Svg>
      <Row spread style={styles.sideLabels}>
        {BODY_SIDES[view].map((side) => (
          <Text key={side} preset="small" color="muted">
            {capitalizeFirst(side)}
          </Text>
        ))}
      </Row>
      {shapes.map(({ region, touchArea: { x, y, width, height } }) => (
        <Pressable
          key={region}
          testID={`${view} ${region}`}
          tabIndex={-1}
          onPress={() => onToggle(region)}
          onPressIn={() => setPressedRegion(region)}
          onPressOut={() => setPressedRegion(null)}
          style={{
            position: 'absolute',
            left: `${(100 * x) / BODY_FIGURE_WIDTH}%`,
            top: `${(100 * y) / BODY_FIGURE_HEIGHT}%`,
            width: `${(100 * width) / BODY_FIGURE_WIDTH}%`,
            height: `${(100 * height) / BODY_FIGURE_HEIGHT}%`,
          }}
        />
      ))}
    </View>
  );
}

/** Hidden from screen readers and the keyboard, which use the equivalent list. */
export function BodyMap(props: BodyMapProps): ReactNode {
  return (
    <Row aria-hidden gap="xs" style={styles.map}>
      {BODY_VIEWS.map((view) => (
        <Fill key={view} style={styles.column}>
          <BodyFigure view={view} {...props} />
          <Caption align="center">{capitalizeFirst(view)}</Caption>
        </Fill>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  map: { justifyContent: 'space-around' },
  column: { maxWidth: 140, gap: 6 },
  figure: { aspectRatio: BODY_FIGURE_WIDTH / BODY_FIGURE_HEIGHT },
  sideLabels: { position: 'absolute', top: 20, left: 4, right: 4 },
});
