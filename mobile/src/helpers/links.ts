import { SERVER_ADDRESS } from './serverAddress';

/** Where the server serves the app's web build. */
export const APP_FOLDER = 'app';

/** Completes an address that the server gave as a path, such as a picture's. */
export function serverUrl(pathOrUrl: string): string {
  return pathOrUrl.startsWith('/') ? SERVER_ADDRESS + pathOrUrl : pathOrUrl;
}

/** A link to a screen that opens in the app, or in its web build without it. */
export function publicLink(screenPath: string): string {
  return `${SERVER_ADDRESS}/${APP_FOLDER}/${screenPath}`;
}
