import ChartBar from 'lucide-react-native/icons/chart-bar-big';
import { type ReactNode, useState } from 'react';
import { IconButton } from '@/components/design-system';
import { useTexts } from '@/contexts/appearance';
import { PollComposer } from './PollComposer';

/** Hiding the button, as a turn of the tablet may, leaves a half-written poll open. */
export function PollButton({
  conversationId,
  hidden,
}: {
  conversationId: string;
  hidden?: boolean;
}): ReactNode {
  const { polls } = useTexts();
  const [open, setOpen] = useState(false);
  return (
    <>
      {!hidden && <IconButton label={polls.newPoll} icon={ChartBar} onPress={() => setOpen(true)} />}
      {open && <PollComposer conversationId={conversationId} onClose={() => setOpen(false)} />}
    </>
  );
}
