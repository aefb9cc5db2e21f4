import { FakeApi } from '../../../../test/fakes/api';
import { createApi, getData } from '../client';
import { NetworkError } from '../errors';

function createClient(server: FakeApi, onUnauthorized = jest.fn()) {
  return createApi({
    apiUrl: 'https://api.example.com',
    fetch: server.fetch,
    getToken: () => 'token-1',
    onUnauthorized,
  });
}

test('sends the bearer token', async () => {
  const server = new FakeApi().reply('GET /me', {});
  await getData(createClient(server).GET('/me'));
  expect(server.requests[0]?.headers.get('Authorization')).toBe('Bearer token-1');
});

test('a refusal throws its status and code', async () => {
  const server = new FakeApi().refuse('GET /me', 403, 'forbidden');
  await expect(getData(createClient(server).GET('/me'))).rejects.toMatchObject({
    status: 403,
    code: 'forbidden',
  });
});

test('an HTML page with status 200 is a network error', async () => {
  const server = new FakeApi().reply('GET /me', () => new Response('<html>Wi-Fi login</html>'));
  await expect(getData(createClient(server).GET('/me'))).rejects.toBeInstanceOf(NetworkError);
});

test('a 401 reports the refused token', async () => {
  const onUnauthorized = jest.fn();
  const server = new FakeApi().refuse('GET /me', 401, 'unauthenticated');
  await createClient(server, onUnauthorized).GET('/me');
  expect(onUnauthorized).toHaveBeenCalledWith('token-1', expect.objectContaining({ status: 401 }));
});
