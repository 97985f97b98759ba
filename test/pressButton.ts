import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button with this accessible name to appear, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}
