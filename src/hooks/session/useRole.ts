import { useActiveCenter } from './useActiveCenter';

/** The user's role in the active center. An admin can do everything that a manager can. */
export function useRole() {
  const { role } = useActiveCenter();
  return { role, canManage: role !== 'staff', isAdmin: role === 'admin' };
}
