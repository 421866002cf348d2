import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { MessageScreen } from '../../components/MessageScreen';

const MESSAGES = {
  openFailed: {
    title: 'Quiltday could not open your diary',
    message: 'Nothing has been changed or deleted. If your phone is short of space, free some and try again.',
  },
  newerDatabase: {
    title: 'Please update Quiltday',
    message:
      'Your diary was saved by a newer version. It is untouched, and will open once you update the app.',
  },
  crashed: {
    title: 'Something went wrong',
    message: 'Sorry, this screen stopped working. Everything you have saved is still there.',
  },
};

export function StartupFailurePage({
  cause,
  onRetry,
}: {
  cause: keyof typeof MESSAGES;
  onRetry: () => void;
}): ReactNode {
  return (
    <MessageScreen {...MESSAGES[cause]}>
      <Button label="Retry" onPress={onRetry} />
    </MessageScreen>
  );
}
