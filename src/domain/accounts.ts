import * as z from 'zod/mini';

import type { Schemas } from '@/services/api/client';

type Member = Pick<Schemas['MemberOut'], 'id' | 'role'>;

export const SIGN_IN_CODE_LENGTH = 6;
const INVITE_CODE_LENGTH = 8;

/** The roles that a manager or a dispatcher may invite, the most common first. */
export const INVITABLE_ROLES = {
  contractor: ['superintendent', 'manager'],
  fleet: ['driver', 'dispatcher'],
} as const;

/** Finds a sign-in code in pasted text, such as "123 456" or the mail's subject. */
export function findSignInCode(text: string): string | undefined {
  const digits = text.replace(/\D/g, '');
  return digits.length === SIGN_IN_CODE_LENGTH ? digits : undefined;
}

export function normalizeInviteCode(typedCode: string): string {
  return typedCode.replace(/[\s\-\u2010-\u2015]/g, '').toUpperCase();
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)}-${code.slice(INVITE_CODE_LENGTH / 2)}`;
}

export const inviteCodeSchema = z
  .string()
  .check(z.overwrite(normalizeInviteCode), z.length(INVITE_CODE_LENGTH, 'auth.invalidInviteCode'));

export function isAdministrator({ role }: Pick<Member, 'role'>): boolean {
  return role === 'manager' || role === 'dispatcher';
}

/** Returns who could take over from `user`, or nobody when the company keeps an administrator. */
export function listSuccessors<Item extends Member>(user: Member, members: Item[]): Item[] {
  const colleagues = members.filter(({ id }) => id !== user.id);
  return isAdministrator(user) && !colleagues.some(isAdministrator) ? colleagues : [];
}
