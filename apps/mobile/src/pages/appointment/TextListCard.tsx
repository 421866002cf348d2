import type { ReactNode } from 'react';
import { BulletList } from '../../components/BulletList';
import { Card } from '../../components/Card';

export function TextListCard({ title, items }: { title: string; items: readonly string[] }): ReactNode {
  if (items.length === 0) return null;
  return (
    <Card title={title}>
      <BulletList items={items} />
    </Card>
  );
}
