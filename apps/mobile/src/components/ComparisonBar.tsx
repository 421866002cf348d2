import { getSeverityColor } from '@quiltday/core/appearance/palette';
import type { ReactNode } from 'react';
import { useTheme } from '../contexts/ThemeContext';
import { Column, Row } from './Layout';
import { Bar } from './ProgressBar';
import { Caption, Text } from './Text';

interface ComparisonBarProps {
  label: string;
  /** Null draws no bar. */
  mean: number | null;
  meanText: string;
  scaleMax: number;
  isEmphasized?: boolean;
}

const EMPHASIZED_RAMP_INDEX = 8;
const DEFAULT_RAMP_INDEX = 4;

export function ComparisonBar({
  label,
  mean,
  meanText,
  scaleMax,
  isEmphasized = false,
}: ComparisonBarProps): ReactNode {
  const color = getSeverityColor(useTheme(), isEmphasized ? EMPHASIZED_RAMP_INDEX : DEFAULT_RAMP_INDEX);
  return (
    <Column gap="xs" accessible>
      <Row spread wrap gap="xs">
        <Caption>{label}</Caption>
        <Text preset="captionStrong">{meanText}</Text>
      </Row>
      {mean !== null && <Bar fraction={mean / scaleMax} color={color} />}
    </Column>
  );
}
