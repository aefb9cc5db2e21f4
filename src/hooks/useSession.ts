import { useStore } from 'zustand';

import type { SessionState, User } from '@/store/session';

import { useRuntime } from './useRuntime';

export function useSession<Value>(select: (state: SessionState) => Value): Value {
  return useStore(useRuntime().session.store, select);
}

export function useUser(): User {
  const user = useSession((state) => state.user);
  if (!user) throw new Error('useUser requires a signed-in session.');
  return user;
}

export function useHasRole(...roles: User['role'][]): boolean {
  return useSession(({ user }) => user !== null && roles.includes(user.role));
}
