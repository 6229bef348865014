import { createOrganization } from './support/createOrganization';

let organization;

beforeEach(async () => {
  organization = await createOrganization();
});

it('answers a login with a token, the profile and the memberships', async () => {
  const { anonymous, users, centers } = organization;

  const { status, data } = await anonymous.post('/auth/login', users.staff);

  expect(status).toBe(200);
  expect(data).toMatchObject({
    token: expect.any(String),
    profile: { email: users.staff.email, expiry_warning_days: 30, language: 'en' },
    memberships: [{ center_id: centers[0].id, role: 'staff', center: { name: centers[0].name } }],
  });
});

it('ignores the case and surrounding spaces of the email', async () => {
  const { email, password } = organization.users.staff;

  const response = await organization.anonymous.post('/auth/login', {
    email: ` ${email.toUpperCase()} `,
    password,
  });

  expect(response.status).toBe(200);
});

it('refuses a wrong password with 401', async () => {
  const response = await organization.anonymous.post('/auth/login', {
    ...organization.users.staff,
    password: 'wrong',
  });

  expect(response).toMatchObject({
    status: 401,
    data: { code: 'incorrect_credentials', detail: 'Incorrect credentials' },
  });
});

it('refuses a token after logout', async () => {
  const staff = await organization.signIn('staff');

  await staff.post('/auth/logout');

  expect(await staff.get('/profile')).toMatchObject({
    status: 401,
    data: { code: 'session_expired' },
  });
});

it('accepts the new password after a change', async () => {
  const { email, password } = organization.users.staff;
  const staff = await organization.signIn('staff');

  await staff.post('/auth/password', { current_password: password, new_password: 'new-password' });

  const response = await organization.anonymous.post('/auth/login', {
    email,
    password: 'new-password',
  });
  expect(response.status).toBe(200);
});

it('refuses a password change with a wrong current password', async () => {
  const staff = await organization.signIn('staff');

  const response = await staff.post('/auth/password', {
    current_password: 'wrong',
    new_password: 'new-password',
  });

  expect(response).toMatchObject({ status: 422, data: { code: 'incorrect_password' } });
});

it('updates only the given profile fields', async () => {
  const staff = await organization.signIn('staff');

  await staff.patch('/profile', { expiry_warning_days: 60 });

  expect((await staff.get('/profile')).data).toMatchObject({
    expiry_warning_days: 60,
    language: 'en',
  });
});

it('lists only the centers of the user', async () => {
  const staff = await organization.signIn('staff');

  const { data } = await staff.get('/centers');

  expect(data).toMatchObject({
    items: [{ id: organization.centers[0].id, role: 'staff' }],
    next_cursor: null,
  });
});

it('lets an admin edit a center', async () => {
  const admin = await organization.signIn('admin');
  const changes = { name: 'Harbor Clinic', time_zone: 'America/Toronto' };

  const response = await admin.patch(`/centers/${organization.centers[1].id}`, changes);

  expect(response).toMatchObject({ status: 200, data: { ...changes, role: 'admin' } });
});

it('refuses a center edit by a manager', async () => {
  const manager = await organization.signIn('manager');

  const response = await manager.patch(`/centers/${organization.centers[0].id}`, { name: 'Other' });

  expect(response).toMatchObject({ status: 403, data: { code: 'admin_required' } });
});
