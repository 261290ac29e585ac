import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Row, Section } from '@/components/design-system';
import { useLanguage, useTexts } from '@/contexts/appearance';
import { useTheme } from '@/contexts/theme';
import type { DateTimeFieldProps } from './DateTimeField';

export function DateTimeField({ value, onChange }: DateTimeFieldProps): ReactNode {
  const { forms } = useTexts();
  const { colors, dark } = useTheme();
  const locale = { en: 'en-GB', de: 'de-DE' }[useLanguage()];
  return (
    <Section>
      {(['date', 'time'] as const).map((mode) => (
        <Row
          key={mode}
          title={forms[mode]}
          action={
            <DateTimePicker
              mode={mode}
              display="compact"
              value={new Date(value)}
              locale={locale}
              accentColor={colors.link}
              themeVariant={dark ? 'dark' : 'light'}
              onValueChange={(_, picked) => onChange(picked.getTime())}
            />
          }
        />
      ))}
    </Section>
  );
}
