import { createJob } from '../support/scenario';
import { captureQueryStates, captureScreen, expect, SMALL_SPANISH_PHONE, test } from './capture';
import { createDispatchScenario } from './dispatchScenario';

const VARIANTS = [
  {
    locale: 'en',
    suffix: '',
    options: {},
    texts: [
      'Good morning. Tarps are required on Route 9 all week.',
      'The scale closes from 12:00 to 12:30 for lunch.',
      'The south gate is blocked by a crane. Use the north gate until further notice.',
    ],
  },
  {
    locale: 'es',
    suffix: '-es',
    options: SMALL_SPANISH_PHONE,
    texts: [
      'Buenos días. Toda la semana es obligatorio usar lona en la carretera.',
      'La báscula cierra de 12:00 a 12:30 por la comida.',
      'Una grúa bloquea la entrada sur. Usen la entrada norte hasta nuevo aviso.',
    ],
  },
] as const;

for (const { locale, suffix, options, texts } of VARIANTS) {
  test(`the message screens in ${locale}`, async ({ apiUrl, openApp }) => {
    const { manager, project, drivers } = await createDispatchScenario(apiUrl, locale);
    for (const [index, text] of texts.entries()) {
      const body = { projectId: project.id, text, urgent: index === 2 };
      const { id } = await manager.post('/broadcasts', body);
      for (const driver of drivers.slice(index)) {
        await driver.post('/broadcasts/read', { broadcastIds: [id] });
      }
    }

    const page = await openApp(manager, `/projects/${project.id}/messages`, options);
    await expect(page.getByText(texts[2])).toBeVisible();
    await captureScreen(page, `project-messages${suffix}`);
    await page.getByText(texts[2]).click();
    await expect(page.getByText('Ana Ruiz')).toBeVisible();
    await captureScreen(page, `message-recipients${suffix}`);
    await page.getByRole('button', { name: /^(Close|Cerrar)$/ }).click();
    await page.getByRole('button', { name: /^(New message|Nuevo mensaje)$/ }).click();
    await page.getByRole('textbox').fill(texts[2]);
    await page.getByRole('checkbox').click();
    await captureScreen(page, `message-composer${suffix}`);

    const driverPage = await openApp(drivers[0] ?? null, '/driver', options);
    await expect(driverPage.getByText(texts[2])).toBeVisible();
    await captureScreen(driverPage, `urgent-message${suffix}`);
    await driverPage.getByRole('tab', { name: /Messages|Mensajes/ }).click();
    await expect(driverPage.getByText(texts[1])).toBeVisible();
    await captureScreen(driverPage, `driver-messages${suffix}`);
  });
}

test('the message states', async ({ apiUrl, openApp }) => {
  const { manager, project, driver } = await createJob(apiUrl);
  const page = await openApp(manager, `/projects/${project.id}/messages`);
  await expect(page.getByText('Reach every driver at once')).toBeVisible();
  await captureScreen(page, 'project-messages-empty');
  await captureQueryStates(page, 'project-messages', /^\/broadcasts$/, { canBeDenied: true });

  const driverPage = await openApp(driver, '/driver/messages');
  await expect(driverPage.getByText('No messages yet')).toBeVisible();
  await captureScreen(driverPage, 'driver-messages-empty');
  // With a stored feed, the screen would show that instead of these states.
  await driverPage.evaluate(
    (key) => localStorage.removeItem(key),
    `messages.v1.${driver.user.id}.broadcasts`,
  );
  await captureQueryStates(driverPage, 'driver-messages', /^\/broadcasts$/);
});
