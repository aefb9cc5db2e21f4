import { closeSheet, pressButton } from '../e2e/steps/controls';
import { createManager, createProject, createRequest, inviteFleet } from '../support/scenario';
import { captureQueryStates, captureScreen, expect, SMALL_SPANISH_PHONE, test } from './capture';
import { createDispatchScenario } from './dispatchScenario';

const VARIANTS = [
  { locale: 'en', suffix: '', options: {} },
  { locale: 'es', suffix: '-es', options: SMALL_SPANISH_PHONE },
] as const;

for (const { locale, suffix, options } of VARIANTS) {
  test(`the dispatcher's request screens in ${locale}`, async ({ apiUrl, openApp }) => {
    const { dispatcher } = await createDispatchScenario(apiUrl, locale);
    const page = await openApp(dispatcher, '/requests', options);
    const capture = (name: string) => captureScreen(page, name + suffix);
    const requestCard = page.getByRole('button', { name: /3 (of|de) 4/ });
    await expect(requestCard).toBeVisible();
    await capture('requests-incoming');

    await pressButton(page, /^(Decline|Rechazar)$/);
    await capture('request-decline');
    await closeSheet(page);

    await pressButton(page, /^(Accept and assign|Aceptar y asignar)$/);
    await page.getByRole('checkbox', { name: /214/ }).click();
    await page.getByRole('checkbox', { name: /215/ }).click();
    await capture('request-assign');
    await closeSheet(page);

    await requestCard.click();
    await expect(page.getByRole('button', { name: /214/ })).toBeVisible();
    await capture('request-detail-dispatcher');
    await pressButton(page, /214/);
    await capture('assignment-actions');
    await pressButton(page, /^(Replace truck|Cambiar camión)/);
    await capture('assignment-replace');
    await closeSheet(page);
    await pressButton(page, /214/);
    await pressButton(page, /^(End shift|Terminar turno)$/);
    await capture('assignment-end-shift');
  });

  test(`the contractor's request screens in ${locale}`, async ({ apiUrl, openApp }) => {
    const { manager, project } = await createDispatchScenario(apiUrl, locale);
    const page = await openApp(manager, `/projects/${project.id}/requests`, options);
    const capture = (name: string) => captureScreen(page, name + suffix);
    const requestCard = page.getByRole('button', { name: /3 (of|de) 4/ });
    await expect(requestCard).toBeVisible();
    await capture('project-requests');

    await requestCard.click();
    await expect(page.getByText(/216/)).toBeVisible();
    await capture('request-detail-contractor');
    await pressButton(page, /^(Cancel request|Cancelar pedido)$/);
    await capture('request-cancel');
    await closeSheet(page);

    await pressButton(page, /^(Repeat|Repetir)/);
    const notes = page.getByRole('textbox', { name: /^(Notes|Notas)/ });
    await expect(notes).toBeVisible();
    await capture('request-form');
    await notes.scrollIntoViewIfNeeded();
    await capture('request-form-end');
  });
}

test("a new fleet's request states", async ({ apiUrl, openApp }) => {
  const manager = await createManager(apiUrl);
  const project = await createProject(manager);
  const dispatcher = await inviteFleet(manager, project.id);
  const page = await openApp(dispatcher, '/requests');
  await expect(page.getByText('No requests waiting')).toBeVisible();
  await captureScreen(page, 'requests-incoming-empty');
  await captureQueryStates(page, 'requests-incoming', /^\/truck-requests$/);

  const request = await createRequest(manager, project, dispatcher);
  const detailPage = await openApp(dispatcher, `/requests/${request.id}`);
  await pressButton(detailPage, /^Accept and assign$/);
  await expect(detailPage.getByRole('button', { name: 'Add a truck' })).toBeVisible();
  await captureScreen(detailPage, 'request-assign-empty');
  await captureQueryStates(detailPage, 'request-detail', /^\/truck-requests\/[\da-f-]+$/, {
    canBeDenied: true,
  });
});

test("a new project's request states", async ({ apiUrl, openApp }) => {
  const manager = await createManager(apiUrl);
  const project = await createProject(manager);
  const page = await openApp(manager, `/projects/${project.id}/requests`);
  await expect(page.getByText('Get trucks on the job')).toBeVisible();
  await captureScreen(page, 'project-requests-empty');
  await captureQueryStates(page, 'project-requests', /^\/truck-requests$/, { canBeDenied: true });

  await pressButton(page, /^Request trucks$/);
  await expect(page.getByText('No fleet on this project yet')).toBeVisible();
  await captureScreen(page, 'request-form-empty');
  await captureQueryStates(page, 'request-form', /^\/fleet-links$/, { canBeDenied: true });
});
