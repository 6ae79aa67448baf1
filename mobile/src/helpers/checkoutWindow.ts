import { addEventListener } from 'expo-linking';
import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { colors } from '../constants';
import { showError } from './toast';

export interface CheckoutWindow {
  returnTo: 'app' | 'web';
  /** Takes the address while it is still being fetched. Null means that there is nothing to show. */
  open(address: Promise<string | null>): void;
  close(): void;
}

export const checkoutWindow: CheckoutWindow = {
  returnTo: 'app',

  open(address) {
    address
      .then(async (url) => {
        if (!url) return;
        // The last page links back to the app, which alone does not close the sheet.
        const link = addEventListener('url', checkoutWindow.close);
        await openBrowserAsync(url, {
          controlsColor: colors.primary,
          // Android would otherwise close it while the person approves in their bank's app.
          showInRecents: true,
        }).finally(() => link.remove());
      })
      .catch(showError);
  },

  close() {
    // Android can't close its tab, and iOS rejects if the person already has.
    if (Platform.OS === 'ios') dismissBrowser().catch(() => {});
  },
};
