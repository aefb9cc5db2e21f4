import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../../test/fakes/api';
import { renderScreen } from '../../../../test/renderScreen';
import { MessageComposerScreen } from '../MessageComposerScreen';

const CREATE = 'POST /broadcasts';

async function renderComposer(recipientCount = 3) {
  const server = new FakeApi()
    .reply('GET /projects/project-1/broadcast-audience', { recipientCount })
    .fail(CREATE);
  await renderScreen(MessageComposerScreen, { server, params: { projectId: 'project-1' } });
  return server;
}

async function sendMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  const button = screen.getByRole('button', { name: 'Send message' });
  await userEvent.press(button);
  await waitFor(() => expect(button).toBeEnabled());
}

test('a retry keeps its id, and an edited message gets another', async () => {
  const server = await renderComposer();
  for (const text of ['Gate 2', 'Gate 2', 'Gate 3']) await sendMessage(text);
  const [first, retry, edited] = server.getBodies(CREATE) as { id: string }[];
  expect(retry).toEqual(first);
  expect(edited).toMatchObject({ text: 'Gate 3', id: expect.not.stringMatching(`${first?.id}`) });
});

test('a message over 1,000 characters is refused and kept', async () => {
  const server = await renderComposer();
  await sendMessage('a'.repeat(1001));
  expect(await screen.findByText('A message can have up to 1,000 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(1001));
  expect(server.getBodies(CREATE)).toEqual([]);
});

test('an emoji counts as one character', async () => {
  const server = await renderComposer();
  await sendMessage('🚧'.repeat(1000));
  expect(server.getBodies(CREATE)).toHaveLength(1);
});

test('the composer warns when no driver would get the message', async () => {
  await renderComposer(0);
  expect(await screen.findByText(/nobody will get this/)).toBeOnTheScreen();
});
