import { getInstrumentName, INSTRUMENTS } from '@quiltday/core/questionnaires/instruments';
import { shouldSuggestClinician } from '@quiltday/core/questionnaires/result';
import { formatDay } from '@quiltday/core/text/formatDate';
import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { Card, ListCard } from '../../components/Card';
import { ConfirmButton } from '../../components/ConfirmButton';
import { EmptyState } from '../../components/EmptyState';
import { LinkRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { StackScreen } from '../../components/StackScreen';
import { Caption, Text } from '../../components/Text';
import { useComparedResult, useDeleteResult, type ComparedResult } from '../../hooks/questionnaires';
import type { PageProps } from '../../types/routes';
import { ChangeCard, CriteriaCard, ScoreCard } from './ResultCards';

function ResultContent({ result, previous }: ComparedResult): ReactNode {
  const navigation = useNavigation();
  const deleteResult = useDeleteResult(() => navigation.goBack());
  const { type, resultNote, referralScore, credit } = INSTRUMENTS[result.type];
  return (
    <>
      <Notice text="This is not a diagnosis. It is something to talk over with a clinician." />
      {result.meetsCriteria !== null && <CriteriaCard result={result} />}
      <ScoreCard result={result} />
      {resultNote !== null && <Notice text={resultNote} />}
      {shouldSuggestClinician(result) && (
        <Card title="It may help to talk to someone">
          <Text>
            With a score like this, it is worth telling your doctor or another clinician how you have been
            feeling.
          </Text>
        </Card>
      )}
      <ChangeCard result={result} previous={previous} />
      <ListCard>
        <LinkRow
          icon={ChartLine}
          title="See the chart"
          onPress={() => navigation.navigate('Instrument', { type }, { pop: true })}
        />
        {referralScore !== null && (
          <LinkRow
            icon={LifeBuoy}
            title="Get help"
            detail="If you need support now"
            onPress={() => navigation.navigate('GetHelp')}
          />
        )}
      </ListCard>
      <Caption>{credit}</Caption>
      <ConfirmButton
        label="Delete this result"
        question="Delete this result?"
        consequence="Its answers and score will be removed for good."
        onConfirm={() => deleteResult.run(result.id)}
      />
    </>
  );
}

export function QuestionnaireResultPage({ route }: PageProps<'QuestionnaireResult'>): ReactNode {
  const query = useComparedResult(route.params.id);
  const result = query.data?.result;
  return (
    <StackScreen
      title={result ? getInstrumentName(result.type) : 'Result'}
      subtitle={result && formatDay(result.date, 'dayMonthYear')}
    >
      <QueryView query={query}>
        {(compared) =>
          compared ? <ResultContent {...compared} /> : <EmptyState message="This result has been deleted." />
        }
      </QueryView>
    </StackScreen>
  );
}
