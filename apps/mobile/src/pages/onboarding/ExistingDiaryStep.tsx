import { formatDay } from '@quiltday/core/text/formatDate';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { LinkRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useFirstDiaryDate } from '../../hooks/diary';

export function ExistingDiaryStep(): ReactNode {
  const navigation = useNavigation();
  const firstDate = useFirstDiaryDate().data;
  return (
    <>
      <ListCard>
        <LinkRow
          title="Restore from a backup"
          detail="A Quiltday file from your old phone"
          onPress={() => navigation.navigate('Restore')}
        />
        <LinkRow
          title="Import a diary"
          detail="From Visible, Bearable or a spreadsheet"
          onPress={() => navigation.navigate('Import')}
        />
      </ListCard>
      {firstDate ? (
        <Notice
          tone="good"
          text={`Your diary is here, going back to ${formatDay(firstDate, 'dayMonthYear')}.`}
        />
      ) : null}
    </>
  );
}
