import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { NativeModules } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { refusal } from '../support/renderApp';
import { aThread, button, openCommunity, press, type } from './openCommunity';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Puts a tall HEIC photo in the library. Gives the picker's copy of it, and the editor that gets it. */
function offerPhoto() {
  const copy = new File(Paths.cache, 'IMG_1.heic');
  copy.write('heic');
  NativeModules.ImagePicker = {};
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: copy.uri }] });
  const editor = {
    resize: jest.fn(),
    release() {},
    renderAsync: async () => ({
      width: 3024,
      height: 4032,
      release() {},
      saveAsync: async ({ format }) => ({ uri: `file:///small.${format}` }),
    }),
  };
  ImageManipulator.manipulate.mockReturnValue(editor);
  return { copy, editor };
}

test('a thread needs a title and a text, and opens once it is posted', async () => {
  const thread = aThread();
  const app = await openCommunity('new-thread', {
    threads: [thread],
    replies: { 'POST /threads': thread },
  });
  await press('Post');
  expect(await screen.findAllByText('Fill this in.')).toHaveLength(2);

  await type('Title', ' Sharing  a car');
  await type('Text', thread.body);
  await press('Post');
  await screen.findByRole('heading', { name: thread.title });
  expect(app.server.requestsTo('POST /threads')).toMatchObject([
    { body: { title: thread.title, body: thread.body } },
  ]);
  expect(launchImageLibrary).not.toHaveBeenCalled();
});

test('a photo goes as a smaller JPEG, and a failed upload loses nothing', async () => {
  const { copy, editor } = offerPhoto();
  const route = 'POST /threads/with-picture';
  const app = await openCommunity('new-thread', {
    replies: { [route]: refusal(400, { message: 'Send it again.' }) },
  });
  await type('Title', 'Our banner');
  await type('Text', 'Painted on Sunday');
  await press('Add a picture');
  await button('Remove the picture');
  expect(editor.resize).toHaveBeenCalledWith({ height: 2400 });
  expect(copy.exists).toBe(false);

  await press('Post');
  await screen.findByText('Send it again.');
  await press('Post');
  const form = {
    title: 'Our banner',
    body: 'Painted on Sunday',
    file: { uri: 'file:///small.jpeg', type: 'image/jpeg' },
  };
  expect(app.server.requestsTo(route)).toMatchObject([{ form }, { form }]);
});

test('a suspended person is told before they write', async () => {
  await openCommunity('new-thread', {
    replies: { 'GET /me/posting': { suspended: true, wait_until: null } },
  });
  await screen.findByText('A moderator has suspended you from posting.');
  expect(await button('Post')).toBeDisabled();
});
