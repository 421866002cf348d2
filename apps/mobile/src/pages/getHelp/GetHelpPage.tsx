import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Card, ListCard } from '../../components/Card';
import { ExternalLink, openExternalUrl } from '../../components/ExternalLink';
import { LinkRow } from '../../components/ListRow';
import { StackScreen } from '../../components/StackScreen';
import { Heading, Text } from '../../components/Text';

const HELPLINES = [
  { region: 'UK and Ireland', name: 'Samaritans', number: '116 123' },
  { region: 'United States and Canada', name: 'Suicide and crisis line', number: '988' },
  { region: 'Australia', name: 'Lifeline', number: '13 11 14' },
  { region: 'New Zealand', name: 'Need to talk?', number: '1737' },
];

export function GetHelpPage(): ReactNode {
  return (
    <StackScreen title="Get help">
      <Card>
        <Heading preset="headline">If you are in danger now</Heading>
        <Text>
          Call your emergency number: 999 in the UK, 112 in the EU, 911 in the US and Canada, 000 in
          Australia, 111 in New Zealand.
        </Text>
      </Card>
      <ListCard title="Someone to talk to, day or night">
        {HELPLINES.map(({ region, name, number }) => (
          <LinkRow
            key={region}
            title={`Call ${number}`}
            detail={`${name} · ${region}`}
            trailingIcon={Phone}
            onPress={() => openExternalUrl(`tel:${number.replaceAll(' ', '')}`)}
          />
        ))}
        <ExternalLink label="Find a helpline elsewhere" url="https://findahelpline.com" />
      </ListCard>
      <Card title="Not everything is fibromyalgia">
        <Text>
          Get urgent care for chest pain, trouble breathing, sudden weakness or confusion, or if you have
          taken too much of a medicine. See a doctor about pain that is new or different.
        </Text>
        <Text color="muted">
          Nobody at Quiltday can see your diary, so we cannot tell when you need help.
        </Text>
      </Card>
    </StackScreen>
  );
}
