import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from './Button';
import { ListCard } from './Card';

interface PagedListCardProps<Item> {
  title?: string;
  items: readonly Item[];
  /** Must return an element with a key. */
  renderItem: (item: Item) => ReactElement;
}

const PAGE_SIZE = 15;

/** Renders a long list one page at a time, and nothing for an empty one. */
export function PagedListCard<Item>({ title, items, renderItem }: PagedListCardProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (items.length === 0) return null;
  return (
    <ListCard title={title}>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button variant="text" label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </ListCard>
  );
}
