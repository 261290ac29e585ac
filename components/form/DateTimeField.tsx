import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Row, Section } from '@/components/design-system';
import { useTexts } from '@/contexts/appearance';

export type DateTimeFieldProps = {
  /** Milliseconds since 1970, shown in the device's zone. */
  value: number;
  /** NaN while what was typed is not yet a whole date and time. */
  onChange(value: number): void;
};

/** Android's pickers are dialogs, one for the date and one for the time. */
export function DateTimeField({ value, onChange }: DateTimeFieldProps): ReactNode {
  const { dates, forms } = useTexts();
  return (
    <Section>
      {(['date', 'time'] as const).map((mode) => (
        <Row
          key={mode}
          title={forms[mode]}
          subtitle={dates[mode](value)}
          chevron
          onPress={() =>
            DateTimePickerAndroid.open({
              mode,
              value: new Date(value),
              is24Hour: true,
              onValueChange: (_, picked) => onChange(picked.getTime()),
            })
          }
        />
      ))}
    </Section>
  );
}
