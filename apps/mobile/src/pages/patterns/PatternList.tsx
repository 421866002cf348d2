import { formatCount } from '@quiltday/core/text/formatNumber';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { BulletList } from '../../components/BulletList';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PlusLock } from '../../components/PlusLock';
import { ProgressBar } from '../../components/ProgressBar';
import { QuiltMark } from '../../components/QuiltMark';
import { Heading, Text } from '../../components/Text';
import type { PatternsView } from '../../hooks/insights';
import { PatternCardView } from './PatternCardView';

const INITIAL_CARD_COUNT = 3;

export function PatternList({ view }: { view: PatternsView }): ReactNode {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);

  if (view.kind === 'found') {
    const cards = isExpanded ? view.cards : view.cards.slice(0, INITIAL_CARD_COUNT);
    const collapsedCount = view.cards.length - cards.length;
    return (
      <>
        {cards.map((card) => (
          <PatternCardView key={card.key} card={card} />
        ))}
        {collapsedCount > 0 && (
          <Button
            variant="soft"
            label={`Show ${formatCount(collapsedCount, 'more pattern')}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {view.lockedCount > 0 && (
          <PlusLock
            title={formatCount(view.lockedCount, 'more pattern')}
            detail="See them all with Quiltday Plus."
          />
        )}
      </>
    );
  }

  return (
    <Card>
      <QuiltMark size={48} />
      <Heading preset="headline">{view.title}</Heading>
      <Text>{view.body}</Text>
      {view.kind === 'needsDays' ? (
        <>
          <ProgressBar label="Days logged" value={view.loggedDayCount} max={view.requiredDayCount} />
          <Button
            variant="text"
            alignStart
            label="Import a diary from another app"
            onPress={() => navigation.navigate('Import')}
          />
        </>
      ) : (
        <>
          <Heading level={3}>What would help</Heading>
          <BulletList items={view.suggestions} />
        </>
      )}
    </Card>
  );
}
