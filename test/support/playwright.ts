import AxeBuilder from '@axe-core/playwright';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { PHONE } from './chromium';
import { startTestStack, type TestStack, type TestStackOptions } from './stack';

export { expect };
export { ok } from './client';
export { onPostgres } from './stack';

interface Fixtures {
  stackOptions: TestStackOptions;
  /** The real server, with the demo content, for this test alone. */
  stack: TestStack;
  /** Another phone or desk, with storage of its own. */
  newPage: (options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  stackOptions: [{}, { option: true }],

  stack: async ({ stackOptions }, provide) => {
    const stack = await startTestStack({ demoContent: true, ...stackOptions });
    await provide(stack);
    await stack.stop();
  },

  newPage: async ({ browser, stack, viewport, locale }, provide) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await provide(async (options) => {
      const context = await browser.newContext({
        ...PHONE,
        viewport,
        locale,
        baseURL: stack.url,
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (fault) =>
        faults.push(String(fault.error().stack)),
      );
      context.on(
        'console',
        (line) =>
          /Content Security Policy/.test(line.text()) &&
          faults.push(line.text()),
      );
      context.on('request', (request) => {
        const { protocol, hostname } = new URL(request.url());
        if (protocol.startsWith('http') && hostname !== '127.0.0.1')
          faults.push(`Called ${hostname}`);
      });
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults, 'uncaught errors and calls to outside hosts').toEqual([]);
  },

  page: async ({ newPage }, provide) => provide(await newPage()),
});

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(
    ({ impact }) => impact === 'serious' || impact === 'critical',
  );
  expect(
    serious.map(
      ({ id, nodes }) =>
        `${id}: ${nodes.map((node) => node.html.slice(0, 200)).join(' | ')}`,
    ),
  ).toEqual([]);
}
