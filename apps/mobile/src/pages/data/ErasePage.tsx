import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { StackScreen } from '../../components/StackScreen';
import { Caption, Heading, Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { clearToasts, showToast } from '../../components/toasts';
import { useEraseEverything } from '../../hooks/transfer';
import type { PageProps } from '../../types/routes';
import { OS_BACKUP_HELP } from './osBackupHelp';

const CONFIRMATION_WORD = 'ERASE';

export function ErasePage({ navigation }: PageProps<'Erase'>): ReactNode {
  const [typedText, setTypedText] = useState('');
  const erase = useEraseEverything(() => {
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    // A pending Retry would write erased data back.
    clearToasts();
    showToast('Everything has been erased.');
  });
  return (
    <StackScreen
      title="Erase everything"
      footer={
        <Button
          variant="danger"
          label="Erase for good"
          disabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
          isBusy={erase.isPending}
          onPress={erase.run}
        />
      }
    >
      <Card>
        <Heading preset="headline">This cannot be undone</Heading>
        <Text>
          Your diary, medications, results, settings and reminders will be removed from this phone, its
          widgets and your watch. Your subscription is kept.
        </Text>
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          autoCapitalize="characters"
          autoCorrect={false}
          value={typedText}
          onChangeText={setTypedText}
        />
        {erase.hasFailed && (
          <Notice tone="danger" text="Erasing did not finish, so some of your data may still be here." />
        )}
      </Card>
      <Card title="Backups">
        <Caption>
          Your phone’s next cloud backup will hold none of it. {OS_BACKUP_HELP.howToDelete} Files that you
          have exported stay where you put them.
        </Caption>
        <Button variant="soft" label="Save a backup first" onPress={() => navigation.navigate('Data')} />
      </Card>
    </StackScreen>
  );
}
