import { type ReactNode, useState } from 'react';
import { useTexts } from '@/contexts/appearance';
import { Button, Section } from './design-system';

const STEP = 50;

type LongListProps<Item> = { label?: string; items: Item[]; renderRow(item: Item, index: number): ReactNode };

/** A card of rows that grows on request, so that a thousand cost no more than fifty and stay in reading order. */
export function LongList<Item>({ label, items, renderRow }: LongListProps<Item>): ReactNode {
  const { common } = useTexts();
  const [shown, setShown] = useState(STEP);
  if (items.length === 0) return null;
  return (
    <Section label={label}>
      {items.slice(0, shown).map(renderRow)}
      {items.length > shown && (
        <Button
          kind="quiet"
          label={common.showMore(items.length - shown)}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </Section>
  );
}
