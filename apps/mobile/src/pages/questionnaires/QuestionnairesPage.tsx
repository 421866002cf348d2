import { getInstrumentName, INSTRUMENTS } from '@quiltday/core/questionnaires/instruments';
import { isFiqrDue } from '@quiltday/core/questionnaires/result';
import { formatPastDay } from '@quiltday/core/text/formatDate';
import { formatCount, formatNumber } from '@quiltday/core/text/formatNumber';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card, CardLabel } from '../../components/Card';
import { Fill, Row } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { StackScreen } from '../../components/StackScreen';
import { Caption, Heading, Text } from '../../components/Text';
import { useToday } from '../../contexts/CurrentDayContext';
import { useScoreHistories, type ScoreHistory } from '../../hooks/questionnaires';

function InstrumentCard({ history: { type, latest } }: { history: ScoreHistory }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { description, items, abbreviation } = INSTRUMENTS[type];
  const result = latest?.result;
  return (
    <Card role="group" aria-label={abbreviation}>
      <Row spread wrap>
        <Heading preset="headline">{getInstrumentName(type)}</Heading>
        {type === 'FIQR' && isFiqrDue(result?.date ?? null, today) && (
          <CardLabel icon={CalendarClock} text="Due" />
        )}
      </Row>
      <Caption>
        {description} {formatCount(items.length, 'question')}.
      </Caption>
      {result && (
        <Text>
          Last score <Text preset="strong">{formatNumber(result.score)}</Text> ({result.band}),{' '}
          {formatPastDay(result.date, today)}
        </Text>
      )}
      <Row wrap>
        {result && (
          <Button
            variant="text"
            label="Past results"
            onPress={() => navigation.navigate('Instrument', { type })}
          />
        )}
        <Fill />
        <Button
          variant="soft"
          label="Start"
          accessibleName={`Start ${abbreviation}`}
          onPress={() => navigation.navigate('QuestionnaireForm', { type })}
        />
      </Row>
    </Card>
  );
}

export function QuestionnairesPage(): ReactNode {
  const today = useToday();
  const query = useScoreHistories({ start: today, end: today });
  return (
    <StackScreen title="Questionnaires">
      <QueryView query={query}>
        {(histories) => histories.map((history) => <InstrumentCard key={history.type} history={history} />)}
      </QueryView>
    </StackScreen>
  );
}
