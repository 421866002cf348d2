import type { Question } from '@quiltday/core/insights/ask/question';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card, ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FlareRow } from '../../components/FlareRow';
import { Row } from '../../components/Layout';
import { LinkRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { TabScreen } from '../../components/TabScreen';
import { useToday } from '../../contexts/CurrentDayContext';
import { useTier } from '../../contexts/SubscriptionContext';
import { useFlareList } from '../../hooks/flares';
import { usePatternsView } from '../../hooks/insights';
import { PatternList } from './PatternList';

const SUGGESTED_QUESTIONS: { label: string; question: Partial<Question> }[] = [
  {
    label: 'Average pain, last 14 days',
    question: { template: 'average', symptom: 'pain', period: 'last14Days' },
  },
  { label: 'Worst day this month', question: { template: 'worstDay', symptom: 'pain', period: 'thisMonth' } },
  {
    label: 'Does sleep affect fog?',
    question: { template: 'factorEffect', symptom: 'fog', factor: 'poorSleep' },
  },
  { label: 'Something else', question: {} },
];

function LatestFlareCard(): ReactNode {
  const navigation = useNavigation();
  const latestFlare = useFlareList(useToday(), useTier()).data?.visibleItems[0];
  return (
    <ListCard>
      <LinkRow
        title="Flares"
        detail="What came before them, and what helped"
        onPress={() => navigation.navigate('Flares')}
      />
      {latestFlare && <FlareRow flare={latestFlare} />}
    </ListCard>
  );
}

export function PatternsPage(): ReactNode {
  const navigation = useNavigation();
  const query = usePatternsView(useToday(), useTier());
  return (
    <TabScreen title="Patterns">
      <QueryView query={query}>
        {(view) => (
          <>
            <PatternList view={view} />
            <Card title="Ask your diary">
              <Row wrap>
                {SUGGESTED_QUESTIONS.map(({ label, question }) => (
                  <Chip key={label} label={label} onPress={() => navigation.navigate('Ask', question)} />
                ))}
              </Row>
            </Card>
            <LatestFlareCard />
          </>
        )}
      </QueryView>
    </TabScreen>
  );
}
