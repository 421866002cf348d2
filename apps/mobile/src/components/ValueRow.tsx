import type { ReactNode } from 'react';
import { Row } from './Layout';
import { Text } from './Text';

export function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row spread wrap gap="xs" accessible>
      <Text>{label}</Text>
      <Text preset="strong">{value}</Text>
    </Row>
  );
}
