import { stackForSuite } from '@arengo/test/vitest';
import { expect, test } from 'vitest';

const stack = stackForSuite();

test('markup and line breaks stay text in every part of an e-mail', async () => {
  const text = '<script>alert(1)</script>\r\nBcc: other@example.org';
  await stack.context.mailer.send({
    to: 'giulia@example.org',
    language: 'en',
    subject: text,
    heading: text,
    footnote: text,
    blocks: [
      text,
      { code: text },
      { quote: text },
      { facts: [{ label: text, value: text, was: text }] },
      { button: text, url: text },
      { imageCid: text, caption: text },
    ],
  });
  const { received } = stack.standIns.mail;

  expect(received.map(({ to }) => to)).toEqual(['giulia@example.org']);
  expect(received[0].subject).toBe(
    '<script>alert(1)</script> Bcc: other@example.org',
  );
  expect(received[0].html).not.toContain('<script');
  expect(received[0].text).toContain('<script>alert(1)</script>');
});
