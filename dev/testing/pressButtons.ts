import { screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Presses each named button in turn, and lets its requests finish before the next. */
export async function pressButtons(user, ...names) {
  for (const name of names) {
    await user.press(await screen.findByRole('button', { name }));
    await advanceTime();
  }
}
