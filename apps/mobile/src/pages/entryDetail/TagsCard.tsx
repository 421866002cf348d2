import { BUILT_IN_TAGS } from '@quiltday/core/diary/tags';
import { capitalizeFirst } from '@quiltday/core/text/formatWords';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { CheckboxChips, Chip, toTextChoices } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { ActionRow } from '../../components/ListRow';
import { NewTagSheet } from '../../components/NewTagSheet';
import { Caption } from '../../components/Text';
import { useAddCustomTags, useCustomTags, useDeleteCustomTag } from '../../hooks/diary';

export function TagsCard({
  tags,
  onChange,
}: {
  tags: readonly string[];
  onChange: (tags: string[]) => void;
}): ReactNode {
  const customTags = useCustomTags().data ?? [];
  const addCustomTags = useAddCustomTags();
  const deleteCustomTag = useDeleteCustomTag();
  const [isAdding, setIsAdding] = useState(false);

  function addTag(tag: string): void {
    addCustomTags.run([tag]);
    onChange([...tags, tag]);
  }

  return (
    <Card title="Anything different today?">
      <CheckboxChips
        label="Tags"
        choices={toTextChoices([...BUILT_IN_TAGS, ...customTags, ...tags])}
        values={tags}
        onChange={onChange}
      >
        <Chip label="Your own" icon={Plus} onPress={() => setIsAdding(true)} />
      </CheckboxChips>
      {isAdding && (
        <NewTagSheet
          title="Your own tags"
          hint="Such as caffeine, travel or a late night"
          onAdd={addTag}
          onClose={() => setIsAdding(false)}
        >
          {customTags.length > 0 && (
            <Column gap="none">
              <Caption>Removing a tag from this list keeps it on the days that already have it.</Caption>
              {customTags.map((tag) => (
                <ActionRow key={tag} title={capitalizeFirst(tag)}>
                  <IconButton label={`Remove ${tag}`} icon={Trash} onPress={() => deleteCustomTag.run(tag)} />
                </ActionRow>
              ))}
            </Column>
          )}
        </NewTagSheet>
      )}
    </Card>
  );
}
