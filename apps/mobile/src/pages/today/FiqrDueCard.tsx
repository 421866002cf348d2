import { isFiqrDue } from '@quiltday/core/questionnaires/result';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { LinkRow } from '../../components/ListRow';
import { useToday } from '../../contexts/CurrentDayContext';
import { useLatestResult } from '../../hooks/questionnaires';

export function FiqrDueCard(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const latest = useLatestResult('FIQR').data;
  if (latest === undefined || !isFiqrDue(latest?.date ?? null, today)) return null;
  return (
    <ListCard>
      <LinkRow
        icon={ClipboardList}
        title="Monthly impact check"
        detail="Due, whenever you have the energy for a few questions"
        onPress={() => navigation.navigate('QuestionnaireForm', { type: 'FIQR' })}
      />
    </ListCard>
  );
}
