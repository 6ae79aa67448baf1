import {
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { createURL, getInitialURL } from 'expo-linking';
import { APP_FOLDER } from '../helpers/links';
import { SERVER_ADDRESS } from '../helpers/serverAddress';
import { SCREENS } from './areas';
import type { StackParams } from './params';

export interface Destination {
  name: string;
  params?: object;
}

interface Doorkeeper {
  opensOnWelcome(): boolean;
  /** True if the destination has to wait for a sign-in. */
  holdsBack(destination: Destination): boolean;
}

const SCHEME = 'arengo://';
const FOLDER_PREFIX = new RegExp(`^/*(${APP_FOLDER}(/|$))?`);

const config: LinkingOptions<StackParams>['config'] = {
  path: APP_FOLDER,
  // Puts the tabs under any linked screen, so that Back has somewhere to go.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Home: 'home',
        Events: 'events',
        Card: 'card',
        Community: 'community',
        More: 'more',
      },
    },
    ...Object.fromEntries(SCREENS.map(({ name, path }) => [name, path])),
  },
};

export function createLinking(
  doorkeeper: Doorkeeper,
): LinkingOptions<StackParams> {
  return {
    // Expo Go launches the app at its bare address, which lacks the `/--/` of its links.
    prefixes: [SCHEME, createURL('/'), createURL(''), SERVER_ADDRESS],
    config,
    getInitialURL: async () => (await getInitialURL()) ?? SCHEME,
    getStateFromPath(path, options) {
      const screenPath = path.replace(FOLDER_PREFIX, '');
      const state = getStateFromPath(`/${APP_FOLDER}/${screenPath}`, options);
      const destination = screenPath ? state?.routes.at(-1) : undefined;
      if (
        destination
          ? doorkeeper.holdsBack(destination)
          : doorkeeper.opensOnWelcome()
      )
        return { routes: [{ name: 'Tabs' }, { name: 'Welcome' }] };
      return destination && state;
    },
  };
}
