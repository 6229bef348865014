import { FakeApi } from '@dev/fakeApi/FakeApi';
import { buildRecall, buildRecallTarget } from '@dev/fakeApi/records/recalls';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

const LIFTED = { lifted_at: '2027-01-11T09:00:00Z', lifted_by_name: 'Elena Vidal', covered: [] };

function renderRecall(fields, role = 'manager') {
  const api = new FakeApi();
  let recall = buildRecall(fields);
  api.stub('get', '/recalls/{recall_id}', () => recall);
  api.stub('post', '/recalls/{recall_id}/lift', () => (recall = buildRecall(LIFTED)));
  return renderApp({ api, role, route: 'RecallDetail', params: { recallId: recall.id } });
}

it('shows the withdrawn quantity', async () => {
  await renderRecall();

  expect(screen.getByText('6 packs')).toBeVisible();
});

it('lifts the recall after a question', async () => {
  const { user } = await renderRecall();

  await user.press(screen.getByRole('button', { name: 'Lift recall' }));
  await user.press(screen.getByRole('button', { name: 'Restore stock' }));
  await advanceTime();

  expect(screen.getByText('Lifted by Elena Vidal')).toBeVisible();
});

it('offers to extend a recall that left a match out', async () => {
  const target = buildRecallTarget({ product_id: 'swabs' });

  await renderRecall({ uncovered: [{ ...target, reason: 'proposed_match', target }] });

  expect(screen.getByRole('button', { name: 'Extend' })).toBeVisible();
});

it('warns staff but does not let them lift it', async () => {
  await renderRecall({}, 'staff');

  expect(screen.getByText('Do not use this lot')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Lift recall' })).toBeNull();
});
