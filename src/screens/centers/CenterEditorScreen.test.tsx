import { FakeApiError } from '@dev/fakeApi/errors';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

async function openEditor() {
  const app = await renderApp({ role: 'admin', route: 'Centers' });
  await app.user.press(screen.getByText('Uptown Medical'));
  return app;
}

async function save(user) {
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime();
}

it('shows the new name in the list after saving', async () => {
  const { user } = await openEditor();

  await user.paste(screen.getByLabelText('Name'), 'Harbor Clinic');
  await save(user);

  expect(screen.getByRole('button', { name: /Harbor Clinic/ })).toBeOnTheScreen();
});

it('finds a time zone by one of its cities', async () => {
  const { api, user } = await openEditor();

  await user.press(screen.getByRole('button', { name: 'Time zone' }));
  await user.paste(screen.getByLabelText('City or country'), 'montreal');
  await user.press(screen.getByText('America/Toronto'));
  await save(user);

  expect(api.state.centers[1].time_zone).toBe('America/Toronto');
});

it('asks before discarding changes', async () => {
  const { user } = await openEditor();
  await user.paste(screen.getByLabelText('Name'), 'Harbor Clinic');

  await user.press(screen.getByRole('button', { name: 'Cancel' }));
  await user.press(screen.getByRole('button', { name: 'Keep editing' }));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Harbor Clinic');
});

it('closes the form when the user confirms discarding changes', async () => {
  const { user } = await openEditor();
  await user.paste(screen.getByLabelText('Name'), 'Harbor Clinic');

  await user.press(screen.getByRole('button', { name: 'Cancel' }));
  await user.press(screen.getByRole('button', { name: 'Leave' }));

  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
});

it("shows the server's message for a 403", async () => {
  const { api, user } = await openEditor();
  api.stub('patch', '/centers/{center_id}', () => {
    throw new FakeApiError(403, 'untranslated_code', 'This center is locked');
  });

  await save(user);

  expect(screen.getByText('This center is locked')).toBeOnTheScreen();
});
