import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/shared/Button';
import { NetworkError } from '@/services/api/errors';

import { renderScreen } from '../../../test/renderScreen';
import { useSave } from '../useSave';

function renderSaveButton(request: (text: string) => Promise<unknown>) {
  return renderScreen(function SaveButton() {
    const { save } = useSave({ request });
    return <Button label="Save" onPress={() => save('typed text')} />;
  });
}

test('a double tap sends one request', async () => {
  const request = jest.fn(() => new Promise(() => {}));
  await renderSaveButton(request);
  fireEvent.press(screen.getByText('Save'));
  fireEvent.press(screen.getByText('Save'));
  await waitFor(() => expect(request).toHaveBeenCalledTimes(1));
});

test('the retry toast sends the same input again', async () => {
  const request = jest.fn().mockRejectedValueOnce(new NetworkError()).mockResolvedValue({});
  await renderSaveButton(request);
  fireEvent.press(screen.getByText('Save'));
  fireEvent.press(await screen.findByText('Try again'));
  await waitFor(() => expect(request.mock.calls).toEqual([['typed text'], ['typed text']]));
});
