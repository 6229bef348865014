import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { navigationRef } from './navigationRef';

let backListeners;

beforeEach(() => {
  backListeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

async function pressBackButton() {
  await act(async () => [...backListeners].findLast((listener) => listener()));
  await advanceTime();
}

it.each(['ProductEditor', 'StockTab'])('returns from %s to Home', async (route) => {
  await renderApp({ route });

  await pressBackButton();

  expect(navigationRef.getCurrentRoute().name).toBe('HomeTab');
});

it('asks before closing a form with changes', async () => {
  const { user } = await renderApp({ route: 'ProductEditor' });
  await user.paste(screen.getByLabelText('Name'), 'Gauze');

  await pressBackButton();

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});
