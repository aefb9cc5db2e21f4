import { BottomSheetModal } from '@gorhom/bottom-sheet';
import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform, ScrollView, StyleSheet, Text, TextInput, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import '@/i18n/i18n';

import type { SheetProps } from '../ModalSheet';
import { Sheet } from '../Sheet';
import { SheetHost } from '../SheetHost';

function NoteSheet(props: Partial<SheetProps>) {
  return (
    <Sheet title="Note" onClose={jest.fn()} {...props}>
      <View testID="body" />
    </Sheet>
  );
}

function setKeyboardHeight(height: number) {
  jest
    .mocked(useKeyboardState)
    .mockImplementation((select) => select?.({ isVisible: height > 0, height } as never));
}

function getContentPadding() {
  const content = screen.UNSAFE_getByType(ScrollView).props.children;
  return StyleSheet.flatten(content.props.style).paddingBottom;
}

function focusFieldAt(top: number) {
  const measureLayout = (_ancestor: unknown, onSuccess: (...frame: number[]) => void) =>
    onSuccess(0, top, 300, 50);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout } as never);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  jest.mocked(scrollView.instance.scrollTo).mockClear();
  fireEvent(scrollView, 'contentSizeChange');
  return scrollView.instance.scrollTo;
}

function renderOnAndroid(props: Partial<SheetProps>) {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  render(<NoteSheet {...props} />);
  return { pressBack: () => act(() => void addListener.mock.lastCall?.[1]({} as never)) };
}

beforeEach(() => setKeyboardHeight(0));
afterEach(() => jest.restoreAllMocks());

test('the keyboard raises the sheet through its content height', () => {
  render(<NoteSheet />);
  const closedPadding = getContentPadding();

  setKeyboardHeight(300);
  screen.rerender(<NoteSheet />);

  expect(getContentPadding()).toBe(closedPadding + 300);
  expect(screen.UNSAFE_getByType(BottomSheetModal).props.bottomInset).toBeUndefined();
});

test('a focused field below the keyboard’s edge scrolls into view', () => {
  setKeyboardHeight(300);
  render(<NoteSheet />);

  // The frame is 640 high, so 300 points of content show above the keyboard.
  expect(focusFieldAt(400)).toHaveBeenCalledWith({ y: 182 });
});

test('a focused field above the keyboard does not scroll', () => {
  setKeyboardHeight(300);
  render(<NoteSheet />);

  expect(focusFieldAt(100)).not.toHaveBeenCalled();
});

test('the content scrolls clear of the footer', () => {
  render(<NoteSheet footer={<Text>Save</Text>} />);
  const unmeasuredPadding = getContentPadding();

  fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: 77 } } });

  expect(getContentPadding()).toBe(unmeasuredPadding + 77);
});

test('Android’s back button closes a sheet without unsaved input', () => {
  const onClose = jest.fn();
  renderOnAndroid({ onClose }).pressBack();

  expect(onClose).toHaveBeenCalled();
});

test('Android’s back button asks before it discards unsaved input', () => {
  const onClose = jest.fn();
  renderOnAndroid({ onClose, hasUnsavedInput: true }).pressBack();
  expect(onClose).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));

  expect(onClose).toHaveBeenCalled();
});

test('a sheet is hidden while another screen covers its own', async () => {
  const Stack = createNativeStackNavigator();
  const navigation = createNavigationContainerRef<ParamListBase>();
  const queryBody = () => screen.queryByTestId('body', { includeHiddenElements: true });
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Form" component={NoteSheet} />
        <Stack.Screen name="Other">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );

  await act(async () => navigation.navigate('Other'));
  expect(queryBody()).toBeNull();

  await act(async () => navigation.goBack());
  expect(queryBody()).not.toBeNull();
});

test('screen readers skip the screens only while a sheet is open', () => {
  const renderHost = (isOpen: boolean) => (
    <SheetHost>
      <Text>Screen</Text>
      <View>{isOpen && <NoteSheet />}</View>
    </SheetHost>
  );
  render(renderHost(true));
  expect(screen.queryByText('Screen')).toBeNull();

  screen.rerender(renderHost(false));
  expect(screen.getByText('Screen')).toBeOnTheScreen();
});
