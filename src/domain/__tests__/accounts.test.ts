import { findSignInCode, inviteCodeSchema, listSuccessors } from '../accounts';

test.each(['482915', ' 482 915\n', '482915 is your Loadstamp code'])(
  'the sign-in code is found in %j',
  (text) => expect(findSignInCode(text)).toBe('482915'),
);

test.each(['48291', '4829157'])('%j is not a sign-in code', (text) => {
  expect(findSignInCode(text)).toBeUndefined();
});

test('an invite code ignores case, spaces and dashes', () => {
  expect(inviteCodeSchema.parse(' ab-cd – ef gh ')).toBe('ABCDEFGH');
});

test('a short invite code is refused', () => {
  expect(inviteCodeSchema.safeParse('ABCD-EFG').success).toBe(false);
});

describe('successors', () => {
  const manager = { id: '1', role: 'manager' } as const;
  const superintendent = { id: '2', role: 'superintendent' } as const;

  test('the only manager chooses among colleagues', () => {
    expect(listSuccessors(manager, [manager, superintendent])).toEqual([superintendent]);
  });

  test('one of two managers needs none', () => {
    expect(listSuccessors(manager, [manager, { ...manager, id: '3' }])).toEqual([]);
  });

  test('a superintendent needs none', () => {
    expect(
      listSuccessors(superintendent, [superintendent, { ...superintendent, id: '3' }]),
    ).toEqual([]);
  });
});
