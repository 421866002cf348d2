import { getOsBackupStatus } from '@quiltday/core/transfer/osBackupStatus';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { StackScreen } from '../../components/StackScreen';
import { Caption, Text } from '../../components/Text';
import { useDatabaseSizeBytes, useExportDiaryCsv, useShareBackup } from '../../hooks/transfer';
import type { PageProps } from '../../types/routes';
import { OS_BACKUP_HELP } from './osBackupHelp';

function OsBackupStatusText({ sizeBytes }: { sizeBytes: number }): ReactNode {
  const { kind, message } = getOsBackupStatus(sizeBytes, Platform.OS === 'android' ? 'android' : 'ios');
  return kind === 'included' ? <Text>{message}</Text> : <Notice tone="caution" text={message} />;
}

export function DataPage({ navigation }: PageProps<'Data'>): ReactNode {
  const sizeQuery = useDatabaseSizeBytes();
  const shareBackup = useShareBackup();
  const exportCsv = useExportDiaryCsv();
  return (
    <StackScreen title="Backup and import">
      <Card title="Cloud backup">
        <QueryView query={sizeQuery}>{(sizeBytes) => <OsBackupStatusText sizeBytes={sizeBytes} />}</QueryView>
        <Caption>{OS_BACKUP_HELP.howToCheck}</Caption>
      </Card>
      <Card title="Backup file">
        <Caption>
          Everything in one file, for a new phone of either kind. It is not encrypted, so keep it somewhere
          private.
        </Caption>
        <Button label="Save a backup file" isBusy={shareBackup.isPending} onPress={shareBackup.run} />
        {shareBackup.result?.kind === 'refused' && <Notice tone="danger" text={shareBackup.result.message} />}
        <Button variant="soft" label="Restore from a backup" onPress={() => navigation.navigate('Restore')} />
      </Card>
      <Card title="Spreadsheets and other apps">
        <Caption>Bring in your days from Visible, Bearable or a spreadsheet, or take them elsewhere.</Caption>
        <Button variant="soft" label="Import a diary" onPress={() => navigation.navigate('Import')} />
        <Button variant="soft" label="Export as CSV" isBusy={exportCsv.isPending} onPress={exportCsv.run} />
      </Card>
    </StackScreen>
  );
}
