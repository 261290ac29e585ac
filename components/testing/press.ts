import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control, and presses it. */
export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
