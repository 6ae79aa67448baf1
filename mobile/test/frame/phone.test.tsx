import { act, fireEvent, screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { createURL, getInitialURL } from 'expo-linking';
import {
  AccessibilityInfo,
  AppState,
  Platform,
  ScrollView,
} from 'react-native';
import { signedOut } from '../../src/reducers/session.reducer';
import { watchConnection } from '../../src/reducers/watchConnection';
import { aUser, moveAppTo, renderApp } from '../support/renderApp';

jest.mock('../../src/navigations/areas/more', () => require('./sampleArea'));

const isIos = Platform.OS === 'ios';
const send = () => act(async () => fireEvent.press(screen.getByText('Send')));

async function openForm() {
  const app = await renderApp({ user: aUser(), path: 'form' });
  await screen.findByLabelText('Name');
  return app;
}

test('an iPhone scrolls to the input that the keyboard covers, as Android does by itself', async () => {
  const { getNativeScrollRef, scrollTo } = ScrollView.prototype;
  getNativeScrollRef.mockReturnValue({});
  await openForm();
  const page = screen
    .UNSAFE_getAllByType(ScrollView)
    .find(({ props }) => props.tabIndex === 0).props;
  const resize = (height) =>
    page.onLayout?.({ nativeEvent: { layout: { height } } });
  const target = {
    measureLayout: (_frame, report) => report(16, 400, 300, 132),
  };

  resize(600);
  page.onFocus?.({ target, stopPropagation() {} });
  expect(scrollTo).not.toHaveBeenCalled();
  resize(300);
  page.onBlur?.({ target });
  resize(200);
  expect(scrollTo.mock.calls).toEqual(isIos ? [[{ y: 264 }]] : []);
});

test('a field’s fault is read out', async () => {
  await openForm();
  await send();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Fill this in.',
  );
  expect(screen.getByText('Fill this in.')).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  );
});

test('a screen reader reaches a dropdown’s options', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  const { server } = await openForm();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ada');
  fireEvent.press(screen.getByText('Choose'));
  fireEvent.press(
    isIos
      ? screen.getByRole('radio', { name: 'Torino' })
      : await screen.findByText('Torino'),
  );
  await send();
  expect(server.requestsTo('PATCH /me')[0].body.city).toBe('TO');
});

test('screens that Android rebuilds over the old store know that they are on show', async () => {
  const { store } = await openForm();
  await moveAppTo('background');
  AppState.currentState = 'active';
  await act(async () => {
    const stop = store.dispatch(watchConnection());
    stop();
  });
  expect(store.getState().api.config.focused).toBe(true);
});

test('sign-out removes the pictures that Android has kept', async () => {
  const { store } = await openForm();
  const pictures = new Directory(Paths.cache, 'image_cache');
  pictures.create();
  expect(pictures.exists).toBe(true);
  await act(async () => store.dispatch(signedOut({ reason: 'chosen' })));
  expect(pictures.exists).toBe(false);
});

test('the first launch in Expo Go opens Welcome too', async () => {
  const address = 'exp://localhost:8081';
  createURL.mockImplementation((path) => address + (path && `/--${path}`));
  getInitialURL.mockResolvedValueOnce(address);
  await renderApp({ isFirstLaunch: true });
  expect(await screen.findByText('Look around first')).toBeOnTheScreen();
});
