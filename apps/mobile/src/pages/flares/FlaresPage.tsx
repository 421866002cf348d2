import { describeHelpedCount } from '@quiltday/core/insights/flares/helped';
import { capitalizeFirst } from '@quiltday/core/text/formatWords';
import type { ReactNode } from 'react';
import { BulletList } from '../../components/BulletList';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FlareRow } from '../../components/FlareRow';
import { PagedListCard } from '../../components/PagedListCard';
import { HistoryLock } from '../../components/PlusLock';
import { QueryView } from '../../components/QueryView';
import { StackScreen } from '../../components/StackScreen';
import { useToday } from '../../contexts/CurrentDayContext';
import { useTier } from '../../contexts/SubscriptionContext';
import { useFlareList, useStartFlare } from '../../hooks/flares';

export function FlaresPage(): ReactNode {
  const query = useFlareList(useToday(), useTier());
  const startFlare = useStartFlare();
  const canStart = query.data?.visibleItems.every((flare) => flare.endDate !== null);
  return (
    <StackScreen
      title="Flares"
      footer={canStart && <Button label="I am in a flare" onPress={startFlare.run} />}
    >
      <QueryView query={query}>
        {({ visibleItems, lockedCount, helpedCounts }) => (
          <>
            {visibleItems.length === 0 && (
              <EmptyState message="No recent flares. Quiltday notes one when your pain stays well above your usual for two days." />
            )}
            {helpedCounts.length > 0 && (
              <Card title="What has helped">
                <BulletList
                  items={helpedCounts.map((count) => capitalizeFirst(describeHelpedCount(count)))}
                />
              </Card>
            )}
            <PagedListCard
              items={visibleItems}
              renderItem={(flare) => <FlareRow key={flare.startDate} flare={flare} />}
            />
            {lockedCount > 0 && <HistoryLock itemsName="flares" />}
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
