import { isTagFactor, type MeasuredFactor } from '@quiltday/core/insights/patterns/factors';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card, CardLabel } from '../../components/Card';
import { ComparisonBar } from '../../components/ComparisonBar';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Heading, Text } from '../../components/Text';
import { useCanUse } from '../../contexts/SubscriptionContext';
import type { PatternCard } from '../../hooks/insights';

const FACTOR_ICONS: Record<MeasuredFactor, LucideIcon> = {
  shortSleep: Moon,
  poorSleep: Moon,
  steps: Footprints,
  pressureSwing: Gauge,
  hrv: Activity,
  restingHr: Heart,
};

export function PatternCardView({ card }: { card: PatternCard }): ReactNode {
  const navigation = useNavigation();
  const canExperiment = useCanUse('experiments');
  const [isEvidenceOpen, setIsEvidenceOpen] = useState(false);
  const { pattern, heading, title, groupWith, groupWithout, scaleMax, evidence, experimentPlan } = card;
  return (
    <Card role="article" endsWithTextButton={!experimentPlan}>
      <CardLabel icon={isTagFactor(pattern.factor) ? Tag : FACTOR_ICONS[pattern.factor]} text={heading} />
      <Heading preset="headline">{title}</Heading>
      <ComparisonBar {...groupWith} scaleMax={scaleMax} isEmphasized />
      <ComparisonBar {...groupWithout} scaleMax={scaleMax} />
      <Row spread wrap>
        <Button variant="text" label="How we know" onPress={() => setIsEvidenceOpen(true)} />
        {experimentPlan && (
          <Button
            variant="soft"
            label="Test it"
            icon={FlaskConical}
            onPress={() =>
              canExperiment
                ? navigation.navigate('NewExperiment', experimentPlan)
                : navigation.navigate('Paywall')
            }
          />
        )}
      </Row>
      {isEvidenceOpen && (
        <Sheet title="How we know" onClose={() => setIsEvidenceOpen(false)}>
          {evidence.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Sheet>
      )}
    </Card>
  );
}
