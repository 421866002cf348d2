import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

const SAVED_PAYLOAD = { isSaved: true };

/** Goes back after a save, which DiscardGuard lets through. */
export function leaveWithoutPrompt(navigation: { dispatch: (action: NavigationAction) => void }): void {
  navigation.dispatch({ ...CommonActions.goBack(), payload: SAVED_PAYLOAD });
}

/** Asks before the screen is left with unsaved changes. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (action.payload === SAVED_PAYLOAD) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  if (!blockedAction) return null;
  return (
    <Sheet title="Leave without saving?" onClose={() => setBlockedAction(null)}>
      <Text>What you have entered here has not been saved yet.</Text>
      <Button label="Keep editing" onPress={() => setBlockedAction(null)} />
      <Button
        variant="dangerText"
        label="Leave without saving"
        onPress={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
      />
    </Sheet>
  );
}
