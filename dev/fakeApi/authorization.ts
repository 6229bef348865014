import type { Role } from '@/models/session';

import { FakeApiError } from './errors';
import type { RouteContext, RouteOptions } from './route';
import type { FakeUser } from './routes/accounts';
import type { FakeState } from './state';

const ROLE_RANKS: Record<Role, number> = { staff: 0, manager: 1, admin: 2 };

export function requireRole(user: FakeUser, centerId: string, leastRole: Role): Role {
  const role = user.roles[centerId];
  if (!role) throw new FakeApiError(403, 'center_forbidden', 'You do not belong to this center');
  if (ROLE_RANKS[role] < ROLE_RANKS[leastRole]) {
    throw new FakeApiError(403, `${leastRole}_required`, 'Your role does not allow this');
  }
  return role;
}

/** Checks the request's token and center, and returns what they identify. */
export function authorize(
  state: FakeState,
  headers: Record<string, string | undefined>,
  { access = 'staff' }: RouteOptions,
): Partial<RouteContext> {
  if (access === 'public') return {};
  const token = headers.authorization?.replace('Bearer ', '') ?? '';
  const user = state.loginSessions.get(token);
  if (!user || user.isDisabled) throw new FakeApiError(401, 'session_expired', 'Sign in again');
  if (access === 'user') return { token, user };

  const centerId = headers['x-center-id'] ?? '';
  return { token, user, centerId, role: requireRole(user, centerId, access) };
}
