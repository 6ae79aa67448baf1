import { forgetPictures } from '../helpers/photoLibrary';
import { forgetSharedFiles } from '../helpers/shareFile';
import { signedOut } from './session.reducer';
import type { Listen } from './store';

export function sharedFilesListeners(listen: Listen): void {
  listen({ actionCreator: signedOut, effect: forgetSharedFiles });
  listen({ actionCreator: signedOut, effect: forgetPictures });
}
