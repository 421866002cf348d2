import Hand from 'lucide-react-native/icons/hand';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';

export function WelcomeStep(): ReactNode {
  return (
    <Column gap="lg">
      <Card title="Not a medical device">
        <Text>
          Quiltday is a wellness diary. It cannot diagnose or treat any condition, and it does not replace
          your doctor. Talk to a clinician before you change a treatment.
        </Text>
      </Card>
      <Column gap="md">
        <IconText icon={Hand} text="Log a day in four taps, or a bad day in one." />
        <IconText icon={Sparkles} text="Learn what goes with your flares, once the evidence is clear." />
        <IconText icon={ShieldCheck} text="Your diary is kept on this phone. There is no account." />
      </Column>
    </Column>
  );
}
