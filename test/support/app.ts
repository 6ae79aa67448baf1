import type { Page } from '@playwright/test';

/**
 * Starts the web app at a screen's path, such as `events` or `news/<id>`:
 * signed in with the token, or else as a visitor who is past Welcome.
 */
export async function openApp(
  page: Page,
  { token, path = '' }: { token?: string; path?: string } = {},
) {
  const stored = { 'welcome-seen': true };
  if (token) {
    const me = await page.request.get('/me', {
      headers: { authorization: `Bearer ${token}` },
    });
    Object.assign(stored, { profile: await me.json(), 'session-token': token });
  }
  await page.goto('/health');
  await page.evaluate((entries) => {
    for (const [key, value] of entries)
      localStorage.setItem(`arengo/${key}`, JSON.stringify(value));
  }, Object.entries(stored));
  await page.goto(`/app/${path.replace(/^\//, '')}`);
}

/** Like `openApp`, and waits until the server will send each new notice to the page. */
export async function openListeningApp(
  page: Page,
  options: { token: string; path?: string },
) {
  const isListening = new Promise((resolve) =>
    page.on('websocket', (socket) => {
      if (socket.url().endsWith('/notifications'))
        socket.once('framereceived', resolve);
    }),
  );
  await openApp(page, options);
  await isListening;
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

const isApiCall = (url: URL) => !url.pathname.startsWith('/app/');

/**
 * Cuts the app off from the server, and resolves to what reconnects it.
 * Unlike `setOffline`, it leaves the app's own files in reach, as they are on
 * a phone, so that `page.reload()` is a restart with no signal.
 */
export async function loseSignal(page: Page) {
  const refuse = (route) => route.abort('internetdisconnected');
  const tellApp = () =>
    page.evaluate(() =>
      navigator.connection.dispatchEvent(new Event('change')),
    );
  await page.route(isApiCall, refuse);
  await tellApp();
  return async () => {
    await page.unroute(isApiCall, refuse);
    await tellApp();
  };
}
