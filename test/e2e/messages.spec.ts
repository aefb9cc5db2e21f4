import { createJob, createTruck, inviteColleague } from '../support/scenario';
import { expect, test } from './fixtures';

const TEXT = 'The south gate is closed. Use the north gate.';

test('acceptance 10: every driver is notified of an urgent broadcast and sees it in their feed', async ({
  apiUrl,
  openApp,
}) => {
  const { manager, project, dispatcher, driver, request } = await createJob(apiUrl);
  const secondDriver = await inviteColleague(dispatcher, 'driver', 'Ana Ruiz');
  await dispatcher.post('/assignments', {
    requestId: request.id,
    truckId: (await createTruck(dispatcher, '215')).id,
    driverId: secondDriver.user.id,
  });
  const driverPages = [await openApp(driver), await openApp(secondDriver)];
  for (const page of driverPages) await expect(page.getByRole('tablist')).toBeVisible();
  const managerPage = await openApp(manager, `/projects/${project.id}/messages`);

  await managerPage.getByRole('button', { name: 'New message' }).first().click();
  await managerPage.getByRole('textbox', { name: 'Message' }).fill(TEXT);
  await managerPage.getByRole('checkbox', { name: 'Urgent' }).click();
  await managerPage.getByRole('button', { name: 'Send urgent message' }).click();

  await Promise.all(
    driverPages.map(async (page) => {
      await expect(page.getByText('Urgent: Route 9 Widening')).toBeVisible();
      await page.getByText('Open', { exact: true }).click();
      await expect(page.getByRole('tab', { name: 'Messages', selected: true })).toBeVisible();
      await expect(page.getByText('Urgent: Route 9 Widening')).toBeHidden();
      await expect(page.getByText(TEXT).filter({ visible: true })).toBeVisible();
    }),
  );
  await expect(managerPage.getByText('Read by 2 of 2')).toBeVisible();
});

test('an urgent message that is confirmed offline counts as read after reconnecting', async ({
  apiUrl,
  openApp,
}) => {
  const { manager, project, driver } = await createJob(apiUrl);
  await manager.post('/broadcasts', { projectId: project.id, text: TEXT, urgent: true });
  const page = await openApp(driver);
  const confirmButton = page.getByRole('button', { name: 'Got it' });
  const fetchReaders = async () => (await manager.get('/broadcasts')).items[0].readBy;
  await expect(confirmButton).toBeVisible();

  await page.context().setOffline(true);
  await confirmButton.click();
  await expect(confirmButton).toBeHidden();
  expect(await fetchReaders()).toEqual([]);

  await page.context().setOffline(false);
  await expect.poll(fetchReaders).toEqual([driver.user.id]);
});
