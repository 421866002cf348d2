import type { EntryKey } from '@quiltday/core/calendar/diaryTime';
import { describeRegions, getRegionLabel, REGIONS, type Region } from '@quiltday/core/diary/regions';
import { capitalizeFirst } from '@quiltday/core/text/formatWords';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { CheckboxChips, Chip, toggleValue } from '../../components/Chip';
import { Disclosure } from '../../components/Disclosure';
import { Column, Divider, Row } from '../../components/Layout';
import { Caption } from '../../components/Text';
import { showUndoToast } from '../../components/toasts';
import { usePreviousRegions } from '../../hooks/diary';
import { BodyMap } from './BodyMap';

interface RegionsCardProps {
  entryKey: EntryKey;
  regions: readonly Region[];
  onChange: (regions: readonly Region[]) => void;
}

const REGION_CHOICES = REGIONS.map((region) => ({
  value: region,
  label: capitalizeFirst(getRegionLabel(region)),
}));

export function RegionsCard({ entryKey, regions, onChange }: RegionsCardProps): ReactNode {
  const previousRegions = usePreviousRegions(entryKey).data ?? [];
  const isAllOver = regions.length === REGIONS.length;

  function replaceRegions(newRegions: readonly Region[]): void {
    onChange(newRegions);
    if (regions.length > 0 && !isAllOver) showUndoToast('Regions replaced.', () => onChange(regions));
  }

  return (
    <Card endsWithTextButton title="Where does it hurt?">
      <Row wrap>
        <Chip
          role="checkbox"
          label="All over"
          isSelected={isAllOver}
          onPress={() => replaceRegions(isAllOver ? [] : REGIONS)}
        />
        {previousRegions.length > 0 && (
          <Chip label="Same as last time" onPress={() => replaceRegions(previousRegions)} />
        )}
      </Row>
      <BodyMap regions={regions} onToggle={(region) => onChange(toggleValue(regions, region))} />
      <Caption>{regions.length === 0 ? 'Tap where it hurts.' : describeRegions(regions)}</Caption>
      <Column gap="none">
        <Divider />
        <Disclosure title="Choose from a list">
          <CheckboxChips
            label="Painful regions"
            choices={REGION_CHOICES}
            values={regions}
            onChange={onChange}
          />
        </Disclosure>
      </Column>
    </Card>
  );
}
