import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

it.each([
  ['staff', 'Delivery notes', 'Orders'],
  ['manager', 'Orders', 'Delivery notes'],
])('gives %s the %s tab, and %s in the menu', async (role, tabName, entryName) => {
  await renderApp({ role, route: 'MoreTab' });

  expect(screen.getAllByRole('tab')[3]).toHaveAccessibleName(tabName);
  expect(screen.getByRole('button', { name: entryName })).toBeOnTheScreen();
});

it.each([
  ['staff', 'Import products'],
  ['manager', 'Centers'],
])('hides from %s the entry %s', async (role, entryName) => {
  await renderApp({ role, route: 'MoreTab' });

  expect(screen.queryByRole('button', { name: entryName })).not.toBeOnTheScreen();
});

it('opens Centers for an admin', async () => {
  const { user } = await renderApp({ role: 'admin', route: 'MoreTab' });

  await user.press(screen.getByRole('button', { name: 'Centers' }));

  expect(screen.getByText('2 centers in your organization')).toBeOnTheScreen();
});
