import { randomUUID } from 'node:crypto';

import type { Center, Profile, Role } from '@/models/session';

import { requireRole } from '../authorization';
import { FakeApiError, requireFound } from '../errors';
import { defineRoute, paginate } from '../route';

type FakeCenter = Omit<Center, 'role'>;

export interface FakeUser {
  profile: Profile;
  password: string;
  isDisabled: boolean;
  isLanguageChosen: boolean;
  /** The user's role, by center id. */
  roles: Record<string, Role>;
}

interface AccountState {
  centers: [FakeCenter, FakeCenter];
  users: Record<Role, FakeUser>;
  /** The user of each valid token. */
  loginSessions: Map<string, FakeUser>;
}

function createCenter(name: string): FakeCenter {
  return { id: randomUUID(), name, type: 'clinic', address: '', time_zone: 'Europe/Madrid' };
}

function createUser(displayName: string, role: Role, centers: FakeCenter[]): FakeUser {
  return {
    profile: {
      user_id: randomUUID(),
      email: `${role}@clinic.example`,
      display_name: displayName,
      expiry_warning_days: 30,
      language: 'en',
    },
    password: 'test-password',
    isDisabled: false,
    isLanguageChosen: false,
    roles: Object.fromEntries(centers.map(({ id }) => [id, role])),
  };
}

/** Two centers and a user per role. Staff belongs to the first center only. */
export function createAccountState(): AccountState {
  const centers: AccountState['centers'] = [
    createCenter('Riverside Dental'),
    createCenter('Uptown Medical'),
  ];
  const users = {
    admin: createUser('Ana Admin', 'admin', centers),
    manager: createUser('Marta Manager', 'manager', centers),
    staff: createUser('Sam Staff', 'staff', [centers[0]]),
  };
  return { centers, users, loginSessions: new Map() };
}

export function createLoginSession(state: AccountState, user: FakeUser): string {
  const token = `token-${randomUUID()}`;
  state.loginSessions.set(token, user);
  return token;
}

export function getUserCenters(state: AccountState, user: FakeUser): Center[] {
  return state.centers.flatMap((center) => {
    const role = user.roles[center.id];
    return role ? [{ ...center, role }] : [];
  });
}

export const accountRoutes = [
  defineRoute('get', '/health', () => ({ status: 'ok' as const }), { access: 'public' }),

  defineRoute(
    'post',
    '/auth/login',
    ({ state, body }) => {
      const email = body.email.trim().toLowerCase();
      const user = Object.values(state.users).find(({ profile }) => profile.email === email);
      if (user?.password !== body.password)
        throw new FakeApiError(401, 'incorrect_credentials', 'Incorrect credentials');
      if (user.isDisabled) throw new FakeApiError(403, 'account_disabled', 'Account disabled');
      if (body.device_language && !user.isLanguageChosen)
        user.profile.language = body.device_language;
      const memberships = getUserCenters(state, user).map((center) => ({
        center_id: center.id,
        role: center.role,
        center,
      }));
      return { token: createLoginSession(state, user), profile: user.profile, memberships };
    },
    { access: 'public' },
  ),

  defineRoute(
    'post',
    '/auth/logout',
    ({ state, token }) => void state.loginSessions.delete(token),
    { access: 'user' },
  ),

  defineRoute(
    'post',
    '/auth/password',
    ({ user, body }) => {
      if (user.password !== body.current_password)
        throw new FakeApiError(422, 'incorrect_password');
      user.password = body.new_password;
    },
    { access: 'user' },
  ),

  defineRoute('get', '/profile', ({ user }) => user.profile, { access: 'user' }),

  defineRoute(
    'patch',
    '/profile',
    ({ user, body }) => {
      if (body.language) user.isLanguageChosen = true;
      return Object.assign(user.profile, body);
    },
    {
      access: 'user',
    },
  ),

  defineRoute(
    'get',
    '/centers',
    ({ state, user, query }) => paginate(getUserCenters(state, user), query),
    { access: 'user' },
  ),

  defineRoute(
    'patch',
    '/centers/{center_id}',
    ({ state, user, params, body }) => {
      const role = requireRole(user, params.center_id, 'admin');
      const center = requireFound(state.centers.find(({ id }) => id === params.center_id));
      return { ...Object.assign(center, body), role };
    },
    { access: 'user' },
  ),
];
