import type { DayRange } from '@quiltday/core/calendar/day';
import { getInstrumentName } from '@quiltday/core/questionnaires/instruments';
import { describeScoreDifference } from '@quiltday/core/questionnaires/result';
import { formatPastDay } from '@quiltday/core/text/formatDate';
import { formatNumber } from '@quiltday/core/text/formatNumber';
import { capitalizeFirst } from '@quiltday/core/text/formatWords';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../components/Card';
import { ScoreChart } from '../../components/chart/ScoreChart';
import { Column } from '../../components/Layout';
import { LinkRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { useScoreHistories, type ScoreHistory } from '../../hooks/questionnaires';

function ScoreTrendCard({ history: { type, range, results, latest } }: { history: ScoreHistory }): ReactNode {
  const navigation = useNavigation();
  if (!latest) return null;
  const { result, previous } = latest;
  const taken = `${capitalizeFirst(result.band)}, on ${formatPastDay(result.date, range.end)}.`;
  const hasTrend = results.length > 1;
  return (
    <ListCard>
      <Column gap="none" style={hasTrend && styles.withChart}>
        <LinkRow
          title={`${getInstrumentName(type)}: ${formatNumber(result.score)}`}
          detail={previous ? `${taken} ${describeScoreDifference(previous, result)}.` : taken}
          onPress={() => navigation.navigate('Instrument', { type })}
        />
        {hasTrend && <ScoreChart type={type} results={results} range={range} />}
      </Column>
    </ListCard>
  );
}

export function ScoreTrendCards({ range }: { range: DayRange }): ReactNode {
  const navigation = useNavigation();
  const query = useScoreHistories(range);
  return (
    <QueryView query={query} isOptional>
      {(histories) =>
        histories.some(({ latest }) => latest !== null) ? (
          histories.map((history) => <ScoreTrendCard key={history.type} history={history} />)
        ) : (
          <ListCard>
            <LinkRow
              icon={ClipboardList}
              title="Questionnaire scores"
              detail="Take one to follow it over time"
              onPress={() => navigation.navigate('Questionnaires')}
            />
          </ListCard>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({ withChart: { paddingBottom: 12 } });
