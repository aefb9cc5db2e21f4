import { readFile } from 'node:fs/promises';

import { getDaysAgo, haulLoads } from '../support/billing';
import { createJob } from '../support/scenario';
import { expect, test } from './fixtures';

test('acceptance 9: arriving 08:00, loading 08:10 and reaching the dump 08:40 reports 10 and 30 min', async ({
  apiUrl,
  openApp,
}) => {
  const job = await createJob(apiUrl);
  await haulLoads(job, getDaysAgo(1), [{ arrival: '08:00', waitMinutes: 10, haulMinutes: 30 }]);

  const page = await openApp(job.manager, `/projects/${job.project.id}/reports`);

  await expect(page.getByRole('group', { name: /^Wait:/ })).toHaveText('Wait10 min');
  await expect(page.getByRole('group', { name: /^Haul:/ })).toHaveText('Haul30 min');
});

test('the export holds the tickets of the chosen range', async ({ apiUrl, openApp }) => {
  const job = await createJob(apiUrl);
  await haulLoads(job, getDaysAgo(1), [{ arrival: '08:00', material: 'Señal' }]);
  await haulLoads(job, getDaysAgo(8), [{ arrival: '08:00' }]);
  const page = await openApp(job.manager, `/projects/${job.project.id}/reports`);

  const downloading = page.waitForEvent('download', { timeout: 60_000 });
  await page.getByRole('button', { name: 'Export CSV' }).click();

  const [, ...rows] = (await readFile(await (await downloading).path(), 'utf8')).trim().split('\n');
  expect(rows).toEqual([expect.stringMatching(`Señal.*${getDaysAgo(1)} 08:10:00`)]);
});
