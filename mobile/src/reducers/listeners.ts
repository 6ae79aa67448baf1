import { accountsListeners } from './accounts.listeners';
import { doorListeners } from './door.listeners';
import { languageListeners } from './language.listeners';
import { notificationsListeners } from './notifications.listeners';
import { offlineListeners } from './offline.listeners';
import { sessionListeners } from './session.listeners';
import { sharedFilesListeners } from './sharedFiles.listeners';
import type { Listen } from './store';

export const LISTENERS: ((listen: Listen) => void)[] = [
  sessionListeners,
  accountsListeners,
  offlineListeners,
  sharedFilesListeners,
  languageListeners,
  notificationsListeners,
  doorListeners,
];
