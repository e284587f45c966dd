import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control with `role` and `name`, then presses it. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}
