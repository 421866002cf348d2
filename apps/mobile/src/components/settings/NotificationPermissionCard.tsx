import type { ReactNode } from 'react';
import {
  useNotificationPermission,
  useOpenNotificationSettings,
  useRequestNotificationPermission,
} from '../../hooks/reminders';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { QueryView } from '../QueryView';

export function NotificationPermissionCard(): ReactNode {
  const query = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  const openSettings = useOpenNotificationSettings();
  return (
    <QueryView query={query}>
      {(permission) => (
        <Card>
          {permission === 'granted' && <Notice tone="good" text="Notifications are allowed." />}
          {permission === 'undetermined' && (
            <Button variant="soft" label="Allow notifications" onPress={requestPermission.run} />
          )}
          {permission === 'denied' && (
            <>
              <Notice
                tone="caution"
                text="Notifications are turned off for Quiltday, so no reminders will come."
              />
              <Button variant="soft" label="Open phone settings" onPress={openSettings.run} />
            </>
          )}
        </Card>
      )}
    </QueryView>
  );
}
