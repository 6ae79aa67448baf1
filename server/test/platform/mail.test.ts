import { createMailer } from '@arengo/server/platform/mail/mailer';
import { stackForSuite } from '@arengo/test/vitest';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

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

test('the SMTP password is never sent without TLS', async () => {
  const passwords = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 1,
    onAuth({ username, password }, _session, done) {
      passwords.push(password);
      done(null, { user: username });
    },
  });
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => smtp.close());
  const mailer = createMailer(
    { SMTP_URL: `smtp://user:secret@127.0.0.1:${smtp.server.address().port}` },
    async () => '',
  );
  onTestFinished(mailer.close);

  await expect(mailer.verify()).rejects.toThrow('STARTTLS');
  expect(passwords).toEqual([]);
});
