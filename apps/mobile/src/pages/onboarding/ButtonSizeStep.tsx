import { useState, type ReactNode } from 'react';
import { Card, ListCard } from '../../components/Card';
import { SettingSwitch } from '../../components/settings/SettingSwitch';
import { SymptomBand } from '../../components/SymptomBand';
import { Caption } from '../../components/Text';

export function ButtonSizeStep(): ReactNode {
  const [trialRating, setTrialRating] = useState<number | null>(null);
  return (
    <>
      <ListCard>
        <SettingSwitch name="largeButtons" />
      </ListCard>
      <Card>
        <SymptomBand field="pain" value={trialRating} onSelect={(_field, rating) => setTrialRating(rating)} />
        <Caption>Try it here. This one is not saved.</Caption>
      </Card>
    </>
  );
}
