import { createUser } from '../factories/users';
import { FakeDriverApi } from '../fakes/driverApi';
import { DriverPhone } from './driverPhone';

const phones: DriverPhone[] = [];

afterEach(() => phones.splice(0).forEach((phone) => phone.kill()));

/** Signs a driver in on a fake API and starts their shift. The request log starts empty. */
export async function startFakeShift(
  options: Partial<ConstructorParameters<typeof DriverPhone>[0]> = {},
  server = new FakeDriverApi(),
) {
  const phone = new DriverPhone({ fetch: server.fetch, ...options });
  phones.push(phone);
  await phone.signIn('token-1', createUser('driver'));
  await phone.engine.startShift('assignment-1');
  await phone.engine.refresh();
  server.requests.length = 0;
  return { phone, server };
}
