import { type ReactNode, useState } from 'react';
import { Button, type IconShape, Row, Sheet, Text } from '@/components/design-system';
import { useTexts } from '@/contexts/appearance';
import { RadioGroup, type RadioGroupProps } from './Choices';

type ChoiceRowProps<Value> = RadioGroupProps<Value> & { icon: IconShape; note?: string };

/** A setting that shows its value, and opens a sheet to change it. A choice takes effect at once. */
export function ChoiceRow<Value extends string | number>({
  icon,
  note,
  ...choice
}: ChoiceRowProps<Value>): ReactNode {
  const { common } = useTexts();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const chosen = choice.options.find(({ value }) => value === choice.value);
  return (
    <>
      <Row icon={icon} title={choice.label} subtitle={chosen?.label} chevron onPress={() => setOpen(true)} />
      <Sheet open={open} title={choice.label} onClose={close}>
        {note ? (
          <Text variant="detail" color="textSoft">
            {note}
          </Text>
        ) : null}
        <RadioGroup {...choice} labelHidden />
        <Button label={common.done} onPress={close} />
      </Sheet>
    </>
  );
}
