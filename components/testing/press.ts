import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control, presses it, and lets what follows at once happen. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
