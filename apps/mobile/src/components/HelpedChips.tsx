import type { Flare } from '@quiltday/core/insights/flares/flare';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useSetFlareHelped } from '../hooks/flares';
import { Chip, toTextChoices } from './Chip';
import { Row } from './Layout';
import { NewTagSheet } from './NewTagSheet';
import { showToast } from './toasts';

export function HelpedChips({ flare, options }: { flare: Flare; options: readonly string[] }): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  const setHelped = useSetFlareHelped(
    (outcome) => outcome === 'flareNotFound' && showToast('These days no longer count as a flare.'),
  );
  return (
    <Row wrap role="group" aria-label="What helped">
      {toTextChoices(options).map(({ value, label }) => {
        const isSelected = flare.helpedTags.includes(value);
        return (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            isSelected={isSelected}
            onPress={() => setHelped.run(flare.startDate, value, !isSelected)}
          />
        );
      })}
      <Chip label="Something else" icon={Plus} onPress={() => setIsAdding(true)} />
      {isAdding && (
        <NewTagSheet
          title="What helped?"
          hint="A word or two is enough"
          onAdd={(tag) => setHelped.run(flare.startDate, tag, true)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Row>
  );
}
