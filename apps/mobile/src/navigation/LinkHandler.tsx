import { getNoticeId, NOTICE_KINDS } from '@quiltday/core/insights/notices';
import { parseAppLink, type LinkScreen } from '@quiltday/core/surfaces/appLink';
import { describeEditConfirmation, type SurfaceEdit } from '@quiltday/core/surfaces/surfaceEdit';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { showToast, showUndoToast } from '../components/toasts';
import { useCurrentEntryKey } from '../contexts/CurrentDayContext';
import { useRuntime } from '../contexts/RuntimeContext';
import { useSettings } from '../contexts/SettingsContext';
import { useSaveLinkEdit, useUndoLinkEdit } from '../hooks/links';
import type { StackParams, TabParams } from '../types/routes';

const LINK_ROUTES: Record<LinkScreen, { name: keyof StackParams; tab?: keyof TabParams }> = {
  today: { name: 'Tabs', tab: 'Today' },
  trends: { name: 'Tabs', tab: 'Trends' },
  patterns: { name: 'Tabs', tab: 'Patterns' },
  medications: { name: 'Tabs', tab: 'Medications' },
  history: { name: 'History' },
  'catch-up': { name: 'CatchUp' },
  questionnaires: { name: 'Questionnaires' },
  appointment: { name: 'Appointment' },
  settings: { name: 'Settings' },
  privacy: { name: 'Privacy' },
};

/** Any web page can open a link, so a link that would write needs confirmation. */
function ConfirmEditSheet({ edit, onClose }: { edit: SurfaceEdit; onClose: () => void }): ReactNode {
  const entryKey = useCurrentEntryKey();
  const undo = useUndoLinkEdit();
  const save = useSaveLinkEdit((change) => {
    onClose();
    showUndoToast('Saved.', () => undo.run(change));
  });
  return (
    <Sheet title="Add this to your diary?" hasFailed={save.hasFailed} onClose={onClose}>
      <Text>{describeEditConfirmation(edit, entryKey)}</Text>
      <Button label="Log it" onPress={() => save.run(edit, entryKey)} />
      <Button variant="text" label="No, leave it" onPress={onClose} />
    </Sheet>
  );
}

/** Routes `quiltday://` links and taps on notifications. Mount it once the navigator is ready. */
export function LinkHandler(): ReactNode {
  const navigation = useNavigation();
  const { links, notifier } = useRuntime();
  const { onboardingComplete } = useSettings();
  const [pendingEdit, setPendingEdit] = useState<SurfaceEdit | null>(null);

  function openScreen(screen: LinkScreen): void {
    // Health Connect's permission dialog links to the privacy page, also during onboarding.
    if (!onboardingComplete && screen !== 'privacy') return;
    const { name, tab } = LINK_ROUTES[screen];
    navigation.dispatch(CommonActions.navigate(name, tab && { screen: tab }, { pop: true }));
  }

  const handleNotificationOpen = useEffectEvent((requestId: string) => {
    if (NOTICE_KINDS.map(getNoticeId).includes(requestId)) navigation.navigate('Advice');
    else openScreen('today');
  });
  const handleUrl = useEffectEvent((url: string) => {
    const link = parseAppLink(url);
    if (link?.kind === 'screen') openScreen(link.screen);
    if (link?.kind === 'write' && onboardingComplete) setPendingEdit(link.edit);
    if (link?.kind === 'invalid') showToast('Quiltday does not recognise that link.');
  });

  useEffect(() => links.subscribe((url) => handleUrl(url)), [links]);
  useEffect(() => notifier.onOpen((requestId) => handleNotificationOpen(requestId)), [notifier]);

  return pendingEdit && <ConfirmEditSheet edit={pendingEdit} onClose={() => setPendingEdit(null)} />;
}
