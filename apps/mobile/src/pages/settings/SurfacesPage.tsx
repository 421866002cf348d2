import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';

const GUIDES = Platform.select({
  android: [
    {
      title: 'Home screen widget',
      text: 'Touch and hold an empty part of the home screen, tap Widgets, then choose Quiltday.',
    },
    {
      title: 'Quick Settings tile',
      text: 'Swipe down twice from the top of the screen, tap the pencil, then add Quiltday’s Bad day tile.',
    },
    {
      title: 'Shortcuts',
      text: 'Touch and hold the Quiltday icon to log pain, fatigue or a bad day. You can pin any of them to the home screen.',
    },
  ],
  default: [
    {
      title: 'Home Screen widget',
      text: 'Touch and hold an empty part of the Home Screen, tap Edit and Add Widget, then choose Quiltday.',
    },
    {
      title: 'Lock Screen widget',
      text: 'Touch and hold the Lock Screen, tap Customise, tap the widget area, then choose Quiltday.',
    },
    {
      title: 'Siri and Shortcuts',
      text: 'Say “Log a bad day in Quiltday”, “Log pain in Quiltday” or “Log fatigue in Quiltday”. All three are in the Shortcuts app too.',
    },
    {
      title: 'Action button',
      text: 'In your phone’s Settings, open Action Button, choose Shortcut, then Quiltday’s Bad day.',
    },
    {
      title: 'Control Centre',
      text: 'On iOS 18 or later, open Control Centre, tap + and Add a Control, then choose Quiltday’s Bad day.',
    },
    {
      title: 'Apple Watch',
      text: 'Install Quiltday from the Watch app on your phone. Taps made out of range are kept, and sent later.',
    },
  ],
});

export function SurfacesPage(): ReactNode {
  return (
    <StackScreen title="Widgets and shortcuts">
      <Text color="muted">On the hardest days, you can log without opening the app.</Text>
      {GUIDES.map(({ title, text }) => (
        <Card key={title} title={title}>
          <Text>{text}</Text>
        </Card>
      ))}
      <Notice text="Each tap is saved at once, with the time you made it. The forecast and pacing warnings see it only after Quiltday has next run." />
    </StackScreen>
  );
}
