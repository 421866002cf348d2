import { MAX_RATING } from '@quiltday/core/diary/ratings';
import type { Answer, Item } from '@quiltday/core/questionnaires/instrument';
import { WPI_AREA_LABELS, WPI_REGIONS, type WpiArea } from '@quiltday/core/questionnaires/wpiAreas';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { CheckboxChips } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { OptionButton } from '../../components/OptionButton';
import { RatingScale } from '../../components/RatingScale';
import { Text } from '../../components/Text';

interface ItemInputProps {
  item: Item;
  answer: Answer | undefined;
  onChange: (answer: Answer) => void;
}

const YES_NO_OPTIONS = [
  { label: 'No', value: false },
  { label: 'Yes', value: true },
];

export function ItemInput({ item, answer, onChange }: ItemInputProps): ReactNode {
  if (item.kind === 'areas') {
    return WPI_REGIONS.map(({ label, areas }) => (
      <Card key={label} title={label}>
        <CheckboxChips<WpiArea>
          label={label}
          choices={areas.map((area) => ({ value: area, label: WPI_AREA_LABELS[area] }))}
          values={Array.isArray(answer) ? answer : []}
          onChange={onChange}
        />
      </Card>
    ));
  }

  if (item.kind === 'scale') {
    return (
      <Card>
        <Row spread wrap>
          <Text>
            <Text preset="strong">0</Text> {item.lowLabel}
          </Text>
          <Text>
            <Text preset="strong">{MAX_RATING}</Text> {item.highLabel}
          </Text>
        </Row>
        <RatingScale
          isLarge
          label="Answer"
          value={typeof answer === 'number' ? answer : null}
          onSelect={onChange}
        />
      </Card>
    );
  }

  const options =
    item.kind === 'yesNo' ? YES_NO_OPTIONS : item.labels.map((label, value) => ({ label, value }));
  return (
    <Column role="radiogroup" aria-label={item.text}>
      {options.map(({ label, value }) => (
        <OptionButton
          key={label}
          label={label}
          isSelected={answer === value}
          onPress={() => onChange(value)}
        />
      ))}
    </Column>
  );
}
