import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Ruler from 'lucide-react-native/icons/ruler';
import Settings from 'lucide-react-native/icons/settings';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { LinkRow } from '../../components/ListRow';
import { TabScreen } from '../../components/TabScreen';
import { useTier } from '../../contexts/SubscriptionContext';

export function MorePage(): ReactNode {
  const navigation = useNavigation();
  const plusBadge = useTier() === 'free' ? 'Plus' : undefined;
  return (
    <TabScreen title="More">
      <ListCard>
        <LinkRow
          icon={ClipboardList}
          title="Questionnaires"
          detail="Criteria, impact, anxiety and mood"
          onPress={() => navigation.navigate('Questionnaires')}
        />
        <LinkRow
          icon={Stethoscope}
          title="Appointment"
          detail="Numbers, questions and a PDF"
          badge={plusBadge}
          onPress={() => navigation.navigate('Appointment')}
        />
        <LinkRow
          icon={FlaskConical}
          title="Experiments"
          detail="Test one change for two weeks"
          badge={plusBadge}
          onPress={() => navigation.navigate('Experiments')}
        />
        <LinkRow
          icon={Target}
          title="Goals"
          detail="Streaks that allow for bad days"
          onPress={() => navigation.navigate('Goals')}
        />
        <LinkRow
          icon={Ruler}
          title="Measurements"
          detail="Water, weight, blood pressure"
          onPress={() => navigation.navigate('Measurements')}
        />
      </ListCard>
      <ListCard>
        <LinkRow icon={Settings} title="Settings" onPress={() => navigation.navigate('Settings')} />
        <LinkRow icon={LifeBuoy} title="Get help" onPress={() => navigation.navigate('GetHelp')} />
      </ListCard>
    </TabScreen>
  );
}
