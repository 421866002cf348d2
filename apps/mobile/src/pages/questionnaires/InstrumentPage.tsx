import { getInstrumentName } from '@quiltday/core/questionnaires/instruments';
import { formatPastDay } from '@quiltday/core/text/formatDate';
import { formatNumber } from '@quiltday/core/text/formatNumber';
import { capitalizeFirst } from '@quiltday/core/text/formatWords';
import { getTrendRange } from '@quiltday/core/trends/trendRange';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScoreChart } from '../../components/chart/ScoreChart';
import { EmptyState } from '../../components/EmptyState';
import { LinkRow } from '../../components/ListRow';
import { PagedListCard } from '../../components/PagedListCard';
import { HistoryLock } from '../../components/PlusLock';
import { QueryView } from '../../components/QueryView';
import { StackScreen } from '../../components/StackScreen';
import { Caption, Heading } from '../../components/Text';
import { useScoreHistory } from '../../hooks/questionnaires';
import { useVisibleRange } from '../../hooks/useVisibleRange';
import type { PageProps } from '../../types/routes';

export function InstrumentPage({ navigation, route }: PageProps<'Instrument'>): ReactNode {
  const { type } = route.params;
  const visibleRange = useVisibleRange();
  const today = visibleRange.end;
  const query = useScoreHistory(type, visibleRange);
  return (
    <StackScreen
      title={getInstrumentName(type)}
      footer={
        <Button label="Take it now" onPress={() => navigation.navigate('QuestionnaireForm', { type })} />
      }
    >
      <QueryView query={query}>
        {({ results, latest, hasOlderResults }) => {
          if (!latest) return <EmptyState message="Your results will appear here." />;
          const [firstResult] = results;
          return (
            <>
              {firstResult && (
                <Card>
                  <Heading preset="headline">
                    Your latest score is {formatNumber(latest.result.score)}
                  </Heading>
                  <Caption>Lower is better.</Caption>
                  <ScoreChart
                    type={type}
                    results={results}
                    range={getTrendRange('All', today, firstResult.date)}
                  />
                </Card>
              )}
              <PagedListCard
                title="Past results"
                items={firstResult ? [...results].reverse() : [latest.result]}
                renderItem={({ id, score, band, date }) => (
                  <LinkRow
                    key={id}
                    title={`${formatNumber(score)} · ${capitalizeFirst(band)}`}
                    detail={formatPastDay(date, today)}
                    onPress={() => navigation.push('QuestionnaireResult', { id })}
                  />
                )}
              />
              {hasOlderResults && latest.previous && <HistoryLock itemsName="results" />}
            </>
          );
        }}
      </QueryView>
    </StackScreen>
  );
}
