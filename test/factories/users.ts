import type { User } from '@/store/session';

export function createUser(role: User['role'], overrides: Partial<User> = {}): User {
  const company =
    role === 'manager' || role === 'superintendent'
      ? ({ id: 'contractor-1', name: 'Example Civil', kind: 'contractor' } as const)
      : ({ id: 'fleet-1', name: 'Example Hauling', kind: 'fleet' } as const);
  return {
    id: `${role}-1`,
    companyId: company.id,
    company,
    name: 'Sam Example',
    email: `${role}@example.com`,
    role,
    locale: 'en',
    canDrive: role === 'driver',
    ...overrides,
  };
}
