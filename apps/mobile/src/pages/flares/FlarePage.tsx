import { describeFlare } from '@quiltday/core/insights/flares/describeFlare';
import { getFlareRange } from '@quiltday/core/insights/flares/flare';
import { describeLeadUp, getLeadUpRange } from '@quiltday/core/insights/flares/leadUp';
import { buildTrendSeries, toDatedValues } from '@quiltday/core/trends/trendSeries';
import { RATING_AXIS } from '@quiltday/core/trends/valueAxis';
import type { ReactNode } from 'react';
import { BulletList } from '../../components/BulletList';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LegendItem } from '../../components/chart/LegendItem';
import { TimeChart } from '../../components/chart/TimeChart';
import { HelpedChips } from '../../components/HelpedChips';
import { Row } from '../../components/Layout';
import { PendingScreen } from '../../components/PendingScreen';
import { HistoryLock } from '../../components/PlusLock';
import { StackScreen } from '../../components/StackScreen';
import { Heading, Text } from '../../components/Text';
import { useToday } from '../../contexts/CurrentDayContext';
import { useTier } from '../../contexts/SubscriptionContext';
import { useEndFlare, useFlareDetail, useRemoveFlareStart, useReopenFlare } from '../../hooks/flares';
import type { PageProps } from '../../types/routes';

export function FlarePage({ navigation, route }: PageProps<'Flare'>): ReactNode {
  const today = useToday();
  const query = useFlareDetail(route.params.date, today, useTier());
  const endFlare = useEndFlare();
  const reopenFlare = useReopenFlare();
  const removeStart = useRemoveFlareStart(() => navigation.goBack());

  if (query.data?.kind === 'locked') {
    return (
      <StackScreen title="Flare">
        <HistoryLock itemsName="flares" />
      </StackScreen>
    );
  }
  if (query.data?.kind !== 'found')
    return (
      <PendingScreen title="Flare" query={query} missingMessage="These days no longer count as a flare." />
    );

  const { flare, leadUpDays, flareDays, helpedOptions } = query.data;
  const { title, summary, writeUp } = describeFlare(flare, today);
  const flareRange = getFlareRange(flare, today);
  const range = { start: getLeadUpRange(flare).start, end: flareRange.end };
  const { points } = buildTrendSeries(
    toDatedValues([...leadUpDays, ...flareDays], (day) => day.pain),
    range,
  );

  return (
    <StackScreen title="Flare">
      <Card>
        <Heading preset="headline">{title}</Heading>
        <Text>{writeUp}</Text>
        <TimeChart
          summary={`Chart of pain before and during the flare. ${summary}`}
          range={range}
          axis={RATING_AXIS}
          series={[{ points, color: 'accent' }]}
          shadedRanges={[flareRange]}
        />
        <Row wrap gap="md">
          <LegendItem shape="line" color="accent" label="Daily pain" />
          <LegendItem shape="band" color="soft" label="Flare" />
        </Row>
      </Card>
      <Card title="The three days before">
        <BulletList items={describeLeadUp(leadUpDays)} />
      </Card>
      <Card title="What helped?">
        <HelpedChips flare={flare} options={helpedOptions} />
      </Card>
      {flare.endDate === null && <Button label="This flare is over" onPress={endFlare.run} />}
      {flare.isEndedManually && (
        <Button variant="soft" label="It was not over yet" onPress={() => reopenFlare.run(flare)} />
      )}
      {flare.isStartedManually && (
        <Button variant="text" label="I started this by mistake" onPress={() => removeStart.run(flare)} />
      )}
    </StackScreen>
  );
}
