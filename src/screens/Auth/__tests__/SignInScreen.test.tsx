import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createUser } from '../../../../test/factories/users';
import { FakeApi } from '../../../../test/fakes/api';
import { renderScreen } from '../../../../test/renderScreen';
import { SignInScreen } from '../SignInScreen';

const EMAIL = 'drew@example.com';
const SESSION = { token: 'token-1', user: createUser('driver') };
const NEW_USER = { token: 'sign-up-token', user: null, invites: [], isFormerMember: false };

function createServer() {
  return new FakeApi().reply('POST /auth/request-code', {}).reply('POST /auth/verify', SESSION);
}

async function submitEmail(server: FakeApi, email = EMAIL) {
  const rendered = await renderScreen(SignInScreen, { server, user: null });
  fireEvent.changeText(screen.getByLabelText('Work email'), email);
  fireEvent.press(screen.getByText('Send code'));
  return rendered;
}

async function openCodeStep(server: FakeApi) {
  const rendered = await submitEmail(server);
  await screen.findByText('Check your email');
  return rendered;
}

const getCell = (index: number) => screen.getByTestId(`otp_input_${index}`);

function typeCode() {
  [...'482915'].forEach((digit, index) => fireEvent.changeText(getCell(index), digit));
}

async function openSignUpStep(server: FakeApi, verification = {}) {
  await openCodeStep(server.reply('POST /auth/verify', { ...NEW_USER, ...verification }));
  typeCode();
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Drew Carter');
}

afterEach(() => jest.useRealTimers());

test('an invalid email is explained and not sent', async () => {
  const { server } = await submitEmail(createServer(), 'drew@example');
  await screen.findByText('Enter an email like name@company.com.');
  expect(server.requests).toEqual([]);
});

test('a limited email is told how long to wait', async () => {
  await submitEmail(
    createServer().refuse('POST /auth/request-code', 429, 'too_many_codes', { retryAfterS: 420 }),
  );
  expect(await screen.findByText(/Try again in 7 min/)).toBeOnTheScreen();
});

test('the sixth digit signs in', async () => {
  const { runtime, server } = await openCodeStep(createServer());
  typeCode();
  await waitFor(() => expect(runtime.session.store.getState().token).toBe('token-1'));
  expect(server.getBodies('POST /auth/verify')).toEqual([{ email: EMAIL, code: '482915' }]);
});

test('a code pasted into any cell is sent', async () => {
  const { server } = await openCodeStep(createServer().fail('POST /auth/verify'));
  fireEvent(getCell(2), 'change', { nativeEvent: { text: '482 915' } });
  await screen.findByText('Try again');
  expect(server.getBodies('POST /auth/verify')).toEqual([{ email: EMAIL, code: '482915' }]);
});

test('Backspace after an empty cell changes nothing', async () => {
  await openCodeStep(createServer());
  fireEvent.changeText(getCell(0), '4');
  fireEvent(getCell(3), 'keyPress', { nativeEvent: { key: 'Backspace' } });
  expect(getCell(0)).toHaveDisplayValue('4');
});

test('a wrong code is cleared, with the tries left', async () => {
  const params = { remainingAttemptCount: 4 };
  await openCodeStep(createServer().refuse('POST /auth/verify', 401, 'code_incorrect', params));
  typeCode();
  await screen.findByText('That code isn’t right. Tries left: 4.');
  expect(getCell(0)).toHaveDisplayValue('');
});

test.each(['code_expired', 'code_locked'])('%s offers a new code at once', async (errorCode) => {
  const { server } = await openCodeStep(createServer().refuse('POST /auth/verify', 401, errorCode));
  typeCode();
  fireEvent.press(await screen.findByText('Send a new code'));
  await screen.findByText('We sent you a new code.');
  expect(getCell(0)).toBeOnTheScreen();
  expect(server.getBodies('POST /auth/request-code')).toHaveLength(2);
});

test('a new code can be requested after 30 seconds', async () => {
  jest.useFakeTimers();
  await openCodeStep(createServer());
  expect(screen.queryByText('Send a new code')).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(screen.getByText('Send a new code')).toBeOnTheScreen();
});

test('haulers are told that they need an invite', async () => {
  await openSignUpStep(createServer());
  expect(screen.getByText(/You need an invite/)).toBeOnTheScreen();
});

test('a waiting invite is prefilled, and a refusal shows beside it', async () => {
  const server = createServer().refuse('POST /auth/sign-up', 409, 'invite_revoked');
  const invite = { inviteCode: 'ABCDEFGH', companyName: 'Lopez', role: 'driver', fleetName: null };
  await openSignUpStep(server, { invites: [invite] });
  fireEvent.press(screen.getByText('Join'));
  await screen.findByText('This invite was cancelled.');
  expect(server.getBodies('POST /auth/sign-up')).toEqual([
    { name: 'Drew Carter', inviteCode: 'ABCDEFGH', locale: 'en' },
  ]);
});

test('a former member can request deletion without an account', async () => {
  const server = createServer().reply('POST /auth/deletion-request', {});
  await openSignUpStep(server, { isFormerMember: true });
  fireEvent.press(screen.getByText('Request data deletion'));
  fireEvent.press(await screen.findByText('Delete my data'));
  expect(await screen.findByText(/Your account is closed/)).toBeOnTheScreen();
});
