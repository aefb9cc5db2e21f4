import {
  createEmail,
  createJob,
  createManager,
  createProject,
  fileTicket,
  inviteColleague,
  LOAD_SITE,
  startShift,
} from '../support/scenario';
import { sendPings, sendStatus } from '../support/trucks';
import { expect, test } from './fixtures';
import { getButton, pressButton } from './steps/controls';
import { createProjectThroughScreens } from './steps/projects';
import { signUpThroughScreens } from './steps/signIn';

test('acceptance 1: a new manager creates a project, which is listed with 0 trucks', async ({
  apiUrl,
  openApp,
}) => {
  const page = await openApp(null);
  const values = { email: createEmail(), name: 'Morgan Lee', companyName: 'Example Civil' };
  await signUpThroughScreens(page, apiUrl, values);
  await expect(page.getByText('Start your first haul')).toBeVisible();

  await createProjectThroughScreens(page);
  await pressButton(page, 'Back');

  await expect(getButton(page, /Route 9 Widening/)).toHaveAccessibleName(/ 0 Active trucks/);
});

test('acceptance 11: a deep link to another project is denied to a superintendent', async ({
  apiUrl,
  openApp,
}) => {
  const manager = await createManager(apiUrl);
  const superintendent = await inviteColleague(manager, 'superintendent', 'Riley Chen');
  await createProject(manager, { name: 'Mill Creek Levee', memberIds: [superintendent.user.id] });
  const otherProject = await createProject(manager);

  const page = await openApp(superintendent, `/projects/${otherProject.id}`);

  await expect(page.getByText('Access denied')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, /Mill Creek Levee/)).toBeVisible();
  await expect(page.getByText(otherProject.name)).toHaveCount(0);
});

test('a manager edits a site and chooses a superintendent', async ({ apiUrl, openApp }) => {
  const manager = await createManager(apiUrl);
  const superintendent = await inviteColleague(manager, 'superintendent', 'Riley Chen');
  const project = await createProject(manager);
  const page = await openApp(manager, `/projects/${project.id}`);

  await pressButton(page, 'Edit');
  await pressButton(page, /Ridge Quarry/);
  await pressButton(page, 'Increase Radius');
  await pressButton(page, 'Save site');
  await page.getByRole('checkbox', { name: /Riley Chen/ }).click();
  await pressButton(page, 'Save changes');

  await expect(page.getByText('Next steps')).toBeVisible();
  const { sites } = await superintendent.get(`/projects/${project.id}`);
  expect(sites[0]).toMatchObject({ id: project.sites[0].id, radiusM: 200 });
  await pressButton(page, 'Edit');
  await expect(getButton(page, /Ridge Quarry/)).toContainText('200 m');
});

test('a closed project moves to the closed list', async ({ apiUrl, openApp }) => {
  const manager = await createManager(apiUrl);
  const project = await createProject(manager);
  const page = await openApp(manager, `/projects/${project.id}`);

  await pressButton(page, 'Edit');
  await pressButton(page, 'Close project');
  await page.getByRole('dialog').getByRole('button', { name: 'Close project' }).click();
  await expect(getButton(page, 'Reopen project')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByText('This project is closed')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('radio', { name: 'Closed 1' })).toBeVisible();
});

test('the dashboard follows the work without a refresh', async ({ apiUrl, openApp }) => {
  const job = await createJob(apiUrl);
  const page = await openApp(job.manager, `/projects/${job.project.id}`);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();

  await startShift(job);
  await fileTicket(job);
  await sendPings(job, [LOAD_SITE]);
  await sendStatus(job, 'on_site');

  const beforeNextPoll = { timeout: 15_000 };
  await expect(getButton(page, '1 On-Site')).toBeVisible(beforeNextPoll);
  await expect(getButton(page, /1 ticket to review/)).toBeVisible(beforeNextPoll);
});
