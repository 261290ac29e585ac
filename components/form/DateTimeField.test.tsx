import { act, fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Platform } from 'react-native';
import { renderScreen } from '../testing/renderScreen';
import { DateTimeField as OnPhones } from './DateTimeField';
import { DateTimeField as InBrowsers } from './DateTimeField.web';

// The library's own JavaScript runs. Android's dialogs, behind it, answer with a whole time or with no time at all.

const mockDialog = { open: jest.fn() };
jest.unmock('@react-native-community/datetimepicker');
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const picker = { open: (options) => mockDialog.open(options) };
  return {
    ...registry,
    getEnforcing: (name) => (/^RNC.*Picker$/.test(name) ? picker : registry.getEnforcing(name)),
  };
});

type Part = 'Date' | 'Time';

/** The system's pickers change one part of the value that they were given, and keep the other. */
function withPart(value: number, part: Part, chosen: string) {
  const [date, time] = dayjs(value).format('YYYY-MM-DD HH:mm').split(' ');
  return new Date(part === 'Date' ? `${chosen}T${time}` : `${date}T${chosen}`).getTime();
}

async function onAndroid(part: Part, chosen?: string) {
  mockDialog.open.mockImplementationOnce(async ({ value }) =>
    chosen
      ? { action: `${part.toLowerCase()}SetAction`, timestamp: withPart(value, part, chosen) }
      : { action: 'dismissedAction' },
  );
  await act(async () => fireEvent.press(screen.getByText(part)));
}

async function onIphones(part: Part, chosen?: string) {
  const picker = screen.root.find(
    ({ type, props }) => typeof type === 'string' && props.mode === part.toLowerCase(),
  );
  if (!chosen) return fireEvent(picker, 'pickerDismiss');
  fireEvent(picker, 'change', { nativeEvent: { timestamp: withPart(picker.props.date, part, chosen) } });
}

async function inBrowsers(part: Part, chosen?: string) {
  fireEvent(screen.getByLabelText(part), chosen ? 'change' : 'blur', { target: { value: chosen } });
}

describe.each([
  ['a phone', OnPhones, Platform.select({ ios: onIphones, default: onAndroid })],
  ['a browser', InBrowsers, inBrowsers],
])('%s', (_, Field, choose) => {
  test('changes the date and the time one by one, in the device’s zone, and neither on a cancel', async () => {
    const values = [];
    function Form() {
      const [value, setValue] = useState(new Date('2031-03-10T16:00').getTime());
      values.push(dayjs(value).format('YYYY-MM-DD HH:mm'));
      return <Field value={value} onChange={setValue} />;
    }
    await renderScreen(<Form />);
    await choose('Date', '2031-07-01');
    await choose('Time');
    await choose('Time', '08:05');
    await choose('Date');
    expect([...new Set(values)]).toEqual(['2031-03-10 16:00', '2031-07-01 16:00', '2031-07-01 08:05']);
    expect(values.at(-1)).toBe('2031-07-01 08:05');
  });
});
