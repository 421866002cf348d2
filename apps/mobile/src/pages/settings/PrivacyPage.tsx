import { BRIEF_DAY_COUNT } from '@quiltday/core/report/brief/brief';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { StackScreen } from '../../components/StackScreen';
import { Heading, Text } from '../../components/Text';

const DISCLOSURES = [
  {
    title: 'For the pressure outlook',
    text: 'Your location, rounded to about 11 km, or the town you type goes to our server, which asks Open-Meteo for the weather. We do not log it or link it to you. To name the place, your phone asks Apple or Google about the same rounded location.',
  },
  {
    title: 'If you subscribe',
    text: 'Your store receipt goes to our server, which checks it with Apple or Google. We never see your payment details.',
  },
  {
    title: 'If you ask for an AI brief',
    text: `After you agree, your last ${BRIEF_DAY_COUNT} days of ratings, sleep, regions, flares and medications go to our server, with your scores and top patterns. It stores none of this, and sends a summary to Anthropic, which may keep it for up to 30 days. Your name, notes and period tag are never sent.`,
  },
  {
    title: 'If you share usage',
    text: 'We receive only the name of a screen you opened, or that you opened or set up the app. It is off until you turn it on.',
  },
  {
    title: 'With each of those',
    text: 'A random code for this install and your internet address reach our server. It uses them to limit abuse, and logs neither.',
  },
  {
    title: 'Copies that you control',
    text: 'Your diary is in your phone’s own iCloud or Google backup, if that is on. A paired watch receives today’s ratings. Files that you export go only where you send them.',
  },
];

export function PrivacyPage(): ReactNode {
  return (
    <StackScreen title="Privacy">
      <Heading preset="headline">Your diary stays on this phone</Heading>
      <Text>
        There is no account and no advertising. Heart and step data are read only to show your trends,
        patterns, forecast and pacing. This is everything that leaves your phone.
      </Text>
      {DISCLOSURES.map(({ title, text }) => (
        <Card key={title} title={title}>
          <Text>{text}</Text>
        </Card>
      ))}
    </StackScreen>
  );
}
