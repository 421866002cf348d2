import { openURL } from 'expo-linking';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { showToast } from './toasts';

export function openExternalUrl(url: string): void {
  openURL(url).catch(() => showToast('This phone has no app that can open that.'));
}

export function ExternalLink({ label, url }: { label: string; url: string }): ReactNode {
  return (
    <Button
      variant="text"
      alignStart
      label={label}
      trailingIcon={ExternalLinkIcon}
      onPress={() => openExternalUrl(url)}
    />
  );
}
