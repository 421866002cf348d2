import { describeFlare } from '@quiltday/core/insights/flares/describeFlare';
import type { Flare } from '@quiltday/core/insights/flares/flare';
import { describeForecast } from '@quiltday/core/insights/forecast/describeForecast';
import { describePacingWarning } from '@quiltday/core/insights/pacing';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flame from 'lucide-react-native/icons/flame';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { BulletList } from '../../components/BulletList';
import { Button } from '../../components/Button';
import { Card, CardLabel } from '../../components/Card';
import { HelpedChips } from '../../components/HelpedChips';
import { QueryView } from '../../components/QueryView';
import { Caption, Heading, Text } from '../../components/Text';
import { useCurrentEntryKey, useToday } from '../../contexts/CurrentDayContext';
import { useTier } from '../../contexts/SubscriptionContext';
import { useTodayInsights } from '../../hooks/insights';

interface AdviceCardProps {
  icon: LucideIcon;
  label: string;
  title: string;
  body: string;
  reasons: readonly string[];
  record?: string | null;
}

function AdviceCard({ icon, label, title, body, reasons, record }: AdviceCardProps): ReactNode {
  return (
    <Card role="group" aria-label={label}>
      <CardLabel icon={icon} text={label} />
      <Heading preset="headline">{title}</Heading>
      <Text>{body}</Text>
      <BulletList items={reasons} />
      {record ? <Caption>{record}</Caption> : null}
    </Card>
  );
}

function OngoingFlareCard({
  flare,
  helpedOptions,
}: {
  flare: Flare;
  helpedOptions: readonly string[];
}): ReactNode {
  const navigation = useNavigation();
  const { duration } = describeFlare(flare, useToday());
  return (
    <Card endsWithTextButton>
      <CardLabel icon={Flame} text={`Flare · ${duration}`} />
      <Heading preset="headline">Is anything helping?</Heading>
      <HelpedChips flare={flare} options={helpedOptions} />
      <Button
        variant="text"
        alignStart
        label="About this flare"
        trailingIcon={ChevronRight}
        onPress={() => navigation.navigate('Flare', { date: flare.startDate })}
      />
    </Card>
  );
}

export function InsightCardList({ query }: { query: ReturnType<typeof useTodayInsights> }): ReactNode {
  const { slot } = useCurrentEntryKey();
  return (
    <QueryView query={query} isOptional>
      {({ ongoingFlare, helpedOptions, pacingWarning, forecast }) => (
        <>
          {pacingWarning && (
            <AdviceCard icon={Armchair} label="Pacing" {...describePacingWarning(pacingWarning)} />
          )}
          {forecast && slot === 'evening' && (
            <AdviceCard icon={Sunrise} label="Tomorrow" {...describeForecast(forecast)} />
          )}
          {ongoingFlare && <OngoingFlareCard flare={ongoingFlare} helpedOptions={helpedOptions} />}
        </>
      )}
    </QueryView>
  );
}

export function InsightCards(): ReactNode {
  const query = useTodayInsights(useToday(), useTier());
  return <InsightCardList query={query} />;
}
