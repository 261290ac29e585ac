import { type ReactNode, useState } from 'react';
import { useTexts } from '@/contexts/appearance';
import { Button, Section } from './design-system';

const ROWS_AT_ONCE = 50;

type PagedSectionProps<Item> = {
  label?: string;
  items: Item[];
  /** Draws a row, with its key. */
  children(item: Item, index: number): ReactNode;
};

/** A card of rows that may run into hundreds, drawn a part at a time. */
export function PagedSection<Item>({ label, items, children }: PagedSectionProps<Item>): ReactNode {
  const { showMore } = useTexts().conversationPicker;
  const [shown, setShown] = useState(ROWS_AT_ONCE);
  if (items.length === 0) return null;
  return (
    <Section label={label}>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button label={showMore} kind="quiet" onPress={() => setShown(shown + ROWS_AT_ONCE)} />
      )}
    </Section>
  );
}
