import { FREE_DAY_COUNT } from '@quiltday/core/subscription/gate';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { ListCard } from './Card';
import { LinkRow } from './ListRow';

/** Stands where paid content would be, and leads to the paywall. */
export function PlusLock({ title, detail }: { title: string; detail: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListCard>
      <LinkRow icon={Lock} title={title} detail={detail} onPress={() => navigation.navigate('Paywall')} />
    </ListCard>
  );
}

/** `itemsName` is a plural noun, such as "doses". */
export function HistoryLock({ itemsName }: { itemsName: string }): ReactNode {
  return (
    <PlusLock
      title={`Your older ${itemsName} are kept`}
      detail={`See beyond the last ${FREE_DAY_COUNT} days with Quiltday Plus.`}
    />
  );
}
