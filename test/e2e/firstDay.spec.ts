import { createEmail } from '../support/scenario';
import { assignTrucks, requestTrucks } from './dispatchActions';
import { ROAD, submitLoad, withTruckAt } from './driverActions';
import { expect, test } from './fixtures';
import { issueInvoice, markInvoicePaid, openInvoicePreview } from './invoiceActions';
import {
  addTruckThroughScreens,
  createProjectThroughScreens,
  inviteFleetThroughScreens,
  openTab,
  setRateThroughScreens,
} from './projectSteps';
import { getButton, readInviteCode, signUpThroughScreens } from './signInSteps';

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
    await getButton(dispatcher, 'Invite driver').click();
    await dispatcher.getByLabel('Their email').fill(email);
    await getButton(dispatcher, 'Send invite').click();
    const inviteCode = await readInviteCode(dispatcher);
    await getButton(dispatcher, 'Done').click();
    await signUpThroughScreens(driver, apiUrl, { email, name: 'Drew Carter', inviteCode });
  });

  await test.step('the manager requests a truck, and the dispatcher assigns it', async () => {
    await openTab(manager, 'Projects');
    await getButton(manager, 'Requests').click();
    await requestTrucks(manager, { isForToday: true });
    await openTab(dispatcher, 'Requests');
    await assignTrucks(dispatcher, { '214': 'Drew Carter' });
  });

  await test.step('the driver hauls a load', async () => {
    await getButton(driver, 'Start shift').click();
    await submitLoad(driver, '18');
    await getButton(driver, 'Complete dump').click();
    await getButton(driver, 'Complete it here').click();
  });

  await test.step('the manager approves the ticket', async () => {
    await getButton(manager, 'Back').click();
    await getButton(manager, 'Back').click();
    await getButton(manager, 'Tickets').click();
    await getButton(manager, /#0001/).click();
    await getButton(manager, 'Approve').click();
    await expect(manager.getByText('Approved', { exact: true }).first()).toBeVisible();
    await getButton(manager, 'Back').click();
    await getButton(manager, 'Back').click();
  });

  await test.step('the manager sets a rate, invoices the load and marks it paid', async () => {
    await setRateThroughScreens(manager, 'Example Hauling', '120');
    await getButton(manager, 'Back').click();
    await openTab(manager, 'Invoices');
    await openInvoicePreview(manager);
    await issueInvoice(manager);
    await markInvoicePaid(manager);
    await expect(
      manager.getByText('$120.00', { exact: true }).filter({ visible: true }).first(),
    ).toBeVisible();
  });
});
