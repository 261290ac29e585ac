import ChartBar from 'lucide-react-native/icons/chart-bar-big';
import { type ReactNode, useState } from 'react';
import { IconButton } from '@/components/design-system';
import { useTexts } from '@/contexts/appearance';
import { PollComposer } from './PollComposer';

export function PollButton({ conversationId }: { conversationId: string }): ReactNode {
  const { polls } = useTexts();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton label={polls.newPoll} icon={ChartBar} onPress={() => setOpen(true)} />
      {open && <PollComposer conversationId={conversationId} onClose={() => setOpen(false)} />}
    </>
  );
}
