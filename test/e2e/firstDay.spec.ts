import { createEmail } from '../support/scenario';
import { expect, test } from './fixtures';
import { openTab, pressButton } from './steps/controls';
import { assignTrucks, requestTrucks } from './steps/dispatch';
import { ROAD, submitLoad, withTruckAt } from './steps/driver';
import { issueInvoice, markInvoicePaid, openInvoicePreview } from './steps/invoices';
import {
  addTruckThroughScreens,
  createProjectThroughScreens,
  inviteFleetThroughScreens,
  setRateThroughScreens,
} from './steps/projects';
import { readInviteCode, signUpThroughScreens } from './steps/signIn';

test('three new users go from sign-up to a paid invoice through the screens alone', async ({
  apiUrl,
  openApp,
}) => {
  test.slow();
  const [manager, dispatcher] = [await openApp(null), await openApp(null)];
  const driver = await openApp(null, '/', withTruckAt(ROAD));

  await test.step('the manager signs up and creates a project', async () => {
    await signUpThroughScreens(manager, apiUrl, {
      email: createEmail(),
      name: 'Morgan Lee',
      companyName: 'Example Civil',
    });
    await createProjectThroughScreens(manager);
  });

  await test.step('the invited dispatcher joins and adds a truck', async () => {
    const email = createEmail();
    const inviteCode = await inviteFleetThroughScreens(manager, 'Example Hauling', email);
    await signUpThroughScreens(dispatcher, apiUrl, { email, name: 'Dana Ortiz', inviteCode });
    await addTruckThroughScreens(dispatcher);
  });

  await test.step('the invited driver joins', async () => {
    const email = createEmail();
    await dispatcher.getByRole('radio', { name: 'Drivers' }).click();
    await pressButton(dispatcher, 'Invite driver');
    await dispatcher.getByLabel('Their email').fill(email);
    await pressButton(dispatcher, 'Send invite');
    const inviteCode = await readInviteCode(dispatcher);
    await pressButton(dispatcher, 'Done');
    await signUpThroughScreens(driver, apiUrl, { email, name: 'Drew Carter', inviteCode });
  });

  await test.step('the manager requests a truck, and the dispatcher assigns it', async () => {
    await openTab(manager, 'Projects');
    await pressButton(manager, 'Requests');
    await requestTrucks(manager, { isForToday: true });
    await openTab(dispatcher, 'Requests');
    await assignTrucks(dispatcher, { '214': 'Drew Carter' });
  });

  await test.step('the driver hauls a load', async () => {
    await pressButton(driver, 'Start shift');
    await submitLoad(driver, '18');
    await pressButton(driver, 'Complete dump');
    await pressButton(driver, 'Complete it here');
  });

  await test.step('the manager approves the ticket', async () => {
    await pressButton(manager, 'Back');
    await pressButton(manager, 'Back');
    await pressButton(manager, 'Tickets');
    await pressButton(manager, /#0001/);
    await pressButton(manager, 'Approve');
    await expect(manager.getByText('Approved', { exact: true }).first()).toBeVisible();
    await pressButton(manager, 'Back');
    await pressButton(manager, 'Back');
  });

  await test.step('the manager sets a rate, invoices the load and marks it paid', async () => {
    await setRateThroughScreens(manager, 'Example Hauling', '120');
    await pressButton(manager, 'Back');
    await openTab(manager, 'Invoices');
    await openInvoicePreview(manager);
    await issueInvoice(manager);
    await markInvoicePaid(manager);
    await expect(
      manager.getByText('$120.00', { exact: true }).filter({ visible: true }).first(),
    ).toBeVisible();
  });
});
