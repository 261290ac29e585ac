import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { Button, EmptyState, Loading, Sheet } from '@/components/design-system';
import { useTexts } from '@/contexts/appearance';

export type PickerProps = { onPick(emoji: string): void };

/** The picker and its names are large, so they are fetched when first wanted. */
function LazyPicker({ onPick }: PickerProps): ReactNode {
  const { chat, common } = useTexts();
  const [module, setModule] = useState<{ EmojiPicker: ComponentType<PickerProps> } | 'loading' | 'failed'>(
    'loading',
  );
  useEffect(() => {
    if (module === 'loading') import('./EmojiPicker').then(setModule, () => setModule('failed'));
  }, [module]);

  if (module === 'loading') return <Loading />;
  if (module !== 'failed') return <module.EmojiPicker onPick={onPick} />;
  return (
    <EmptyState icon={CloudOff} message={chat.emoji.notLoaded}>
      <Button label={common.tryAgain} kind="secondary" onPress={() => setModule('loading')} />
    </EmptyState>
  );
}

type EmojiSheetProps = PickerProps & { open: boolean; onClose(): void; onClosed?(): void };

export function EmojiSheet({ onPick, ...sheet }: EmojiSheetProps): ReactNode {
  return (
    <Sheet {...sheet} scroll={false} title={useTexts().chat.emoji.title}>
      <LazyPicker onPick={onPick} />
    </Sheet>
  );
}
