import axios from 'axios';

import { FakeApi } from '../../fakeApi/FakeApi';
import { createTestOrganization } from '../../server/testServer';

function createFakeTarget() {
  const { url, adapter, state } = new FakeApi();
  const users = Object.entries(state.users).map(([role, { profile, password }]) => [
    role,
    { email: profile.email, password },
  ]);
  return {
    config: { baseURL: url, adapter },
    centers: state.centers,
    users: Object.fromEntries(users),
  };
}

async function createServerTarget() {
  const baseURL = process.env.CONTRACT_API_URL;
  return { config: { baseURL, proxy: false }, ...(await createTestOrganization(baseURL)) };
}

/**
 * Creates two empty centers and a user per role, on the fake API or on the real server.
 * Staff belongs to the first center only. The axios clients resolve for every status.
 */
export async function createOrganization() {
  const { config, centers, users } =
    globalThis.CONTRACT_TARGET === 'fake' ? createFakeTarget() : await createServerTarget();
  const anonymous = axios.create({
    ...config,
    validateStatus: () => true,
    paramsSerializer: { indexes: null },
  });

  async function signIn(role, center = centers[0]) {
    const { data } = await anonymous.post('/auth/login', users[role]);
    return anonymous.create({
      headers: { Authorization: `Bearer ${data.token}`, 'X-Center-Id': center.id },
    });
  }

  return { centers, users, anonymous, signIn };
}
