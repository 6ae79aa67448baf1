import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { showToast } from '../../src/helpers/toast';
import { NO_CARD_YET } from '../membership/samples';
import { renderApp } from '../support/renderApp';

const TAB_BAR_HEIGHT = 58;
const FOOTER_HEIGHT = 130;
const KEYBOARD_HEIGHT = 280;

async function renderCardTabWithToast() {
  await renderApp({ path: 'card', replies: NO_CARD_YET });
  await screen.findByText('€20.00');
  await act(async () => showToast('Saved'));
}

function getToastOffset() {
  const toast = screen.UNSAFE_getByProps({ role: 'alert' });
  return StyleSheet.flatten(toast.props.style).marginBottom;
}

function emitFooterLayout() {
  fireEvent(screen.getByRole('button', { name: 'Join' }), 'layout', {
    nativeEvent: { layout: { height: FOOTER_HEIGHT } },
  });
}

async function emitKeyboardEvent(eventName) {
  const endCoordinates = { height: KEYBOARD_HEIGHT, screenY: 500 };
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

test('a toast is positioned above both the tab bar and the footer', async () => {
  await renderCardTabWithToast();

  emitFooterLayout();

  expect(getToastOffset()).toBeGreaterThan(TAB_BAR_HEIGHT + FOOTER_HEIGHT);
});

test('the toast offset is reset when the screen with the footer loses focus', async () => {
  await renderCardTabWithToast();
  const defaultOffset = getToastOffset();
  emitFooterLayout();

  await act(async () => fireEvent.press(screen.getByLabelText('More')));

  expect(getToastOffset()).toBe(defaultOffset);
});

test('the toast offset includes the keyboard height while the keyboard is open', async () => {
  await renderCardTabWithToast();
  const defaultOffset = getToastOffset();

  await emitKeyboardEvent('keyboardDidShow');
  expect(getToastOffset()).toBe(defaultOffset + KEYBOARD_HEIGHT);

  await emitKeyboardEvent('keyboardDidHide');
  expect(getToastOffset()).toBe(defaultOffset);
});
