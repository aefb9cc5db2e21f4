import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { i18n } from '@/i18n/i18n';

import { renderScreen } from '../../../test/renderScreen';

let isBroken;

function UnstableScreen() {
  if (isBroken) throw new Error('Rendering failed.');
  return <Text>Content</Text>;
}

beforeEach(async () => {
  // React reports each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  isBroken = true;
  await renderScreen(UnstableScreen);
});

afterEach(() => jest.restoreAllMocks());

test('replaces a screen that throws with an explanation', () => {
  expect(screen.getByText(i18n.t('common.state.crashTitle'))).toBeOnTheScreen();
});

test('renders the screen again on "Try again"', async () => {
  isBroken = false;
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Content')).toBeOnTheScreen();
});
