import { FakeApi } from '@dev/fakeApi/FakeApi';
import { buildRecall, buildRecallTarget } from '@dev/fakeApi/records/recalls';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

const NORTHGATE = { center_id: 'northgate', center_name: 'Northgate Medical' };
const PROPOSED_MATCH = {
  ...NORTHGATE,
  reason: 'proposed_match',
  target: buildRecallTarget({ ...NORTHGATE, product_id: 'swabs', product_name: 'Swabs' }),
};

function renderForm(coverage = {}) {
  const api = new FakeApi();
  api.stub('post', '/recalls/preview', {
    covered: [buildRecallTarget()],
    uncovered: [],
    ...coverage,
  });
  api.stub('post', '/recalls', buildRecall());
  api.stub('get', '/recalls/{recall_id}', buildRecall());
  const params = {
    centerId: api.state.centers[0].id,
    productId: 'gauze',
    productName: 'Gauze',
    lot: 'L1',
  };
  return renderApp({ api, route: 'NewRecall', params });
}

async function submitRecall({ api, user }) {
  await user.press(screen.getByRole('button', { name: 'Recall now' }));
  await advanceTime();
  return api.getRequests('post', '/recalls')[0].body;
}

it('recalls the lot with its reason', async () => {
  const app = await renderForm();
  await app.user.type(screen.getByLabelText('Reason'), 'Safety notice');

  expect(await submitRecall(app)).toMatchObject({
    product_id: 'gauze',
    lot: 'L1',
    comment: 'Safety notice',
  });
});

it('opens the recall once it is made', async () => {
  await submitRecall(await renderForm());

  expect(screen.getByText('Do not use this lot')).toBeVisible();
});

it('leaves a proposed match out by default', async () => {
  const body = await submitRecall(await renderForm({ uncovered: [PROPOSED_MATCH] }));

  expect(body.additional_product_ids).toEqual([]);
});

it('includes a proposed match that is ticked', async () => {
  const app = await renderForm({ uncovered: [PROPOSED_MATCH] });
  await app.user.press(screen.getByRole('checkbox', { name: /Swabs/ }));

  expect((await submitRecall(app)).additional_product_ids).toEqual(['swabs']);
});

it('names a center that it will not cover', async () => {
  await renderForm({ uncovered: [{ ...NORTHGATE, reason: 'not_member', target: null }] });

  expect(screen.getByText('Northgate Medical')).toBeVisible();
  expect(screen.getByText(/You have no access to this center/)).toBeVisible();
});

it('disables a recall that would cover nothing new', async () => {
  await renderForm({ covered: [buildRecallTarget({ is_recalled: true })] });

  expect(screen.getByRole('button', { name: 'Recall now' })).toBeDisabled();
});
