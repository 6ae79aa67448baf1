import { MEGABYTE } from '@arengo/contract/core';
import { loseSignal, openApp } from '@arengo/test/app';
import {
  APPLICATION,
  PDF,
  newMember,
  submitApplication,
} from '@arengo/test/candidacies';
import { phoneOf } from '@arengo/test/phone';
import { expect, expectAccessible, ok, test } from '@arengo/test/playwright';
import { button, fillIn, shown, tap } from '@arengo/test/steps';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

test.use({ stackOptions: { demoContent: false, now: '2027-03-01T10:00:00Z' } });

const NOTE = 'The back of your ID is missing. Please add it.';
const RED = 'rgb(194, 31, 46)';

async function choose(
  page,
  source: string,
  buffer = PDF,
  mimeType = 'application/pdf',
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, source),
  ]);
  await chooser.setFiles({
    name: 'Carta d’identità (1).PDF',
    mimeType,
    buffer,
  });
}

const field = (page, name: string) =>
  page.getByRole('group', { name, exact: true });
const photo = () =>
  sharp({
    create: { width: 4000, height: 3000, channels: 3, background: 'teal' },
  });

async function decide(page, status: RegExp, note: string) {
  await tap(page, 'Set status');
  await page.getByRole('radio', { name: status }).click();
  await fillIn(page, { 'Note for the applicant': note });
}

test('without an ID the application is blocked and the field highlighted, and with one it is submitted', async ({
  page,
  stack,
}) => {
  const member = await newMember(stack);
  const stored = async () => (await ok(member.get('/me/candidacies'))).items;
  await openApp(page, { token: member.token, path: 'more' });
  await tap(page, 'Candidacy');
  await tap(page, 'New application');
  await tap(page, 'Election: Choose');
  await tap(page, 'Municipal election');
  await fillIn(page, {
    Constituency: APPLICATION.constituency,
    Motivation: APPLICATION.motivation,
    'Short bio': APPLICATION.bio,
  });
  await choose(page, 'CV: Add a file');
  await expect(button(page, 'CV: Remove')).toBeVisible();
  await shown(page, 'Election').scrollIntoViewIfNeeded();

  await tap(page, 'Submit');

  await expect(shown(page, 'Attach your ID document.')).toBeInViewport();
  await expect(field(page, 'ID document')).toHaveCSS('border-color', RED);
  await expect(field(page, 'CV')).not.toHaveCSS('border-color', RED);
  await expectAccessible(page);
  expect(await stored()).toMatchObject([
    { status: 'draft', constituency: APPLICATION.constituency },
  ]);

  await choose(
    page,
    'ID document: Add a file',
    Buffer.concat([PDF], 9 * MEGABYTE),
  );
  await expect(shown(page, 'PDF · 9 MB')).toBeVisible();
  await tap(page, 'Submit');

  await expect(shown(page, 'Submitted')).toHaveCount(2);
  expect(await stored()).toMatchObject([{ status: 'submitted' }]);
  await expectAccessible(page);
  await tap(page, 'Back');
  await expect(button(page, /Submitted.*Torino, district 4/)).toBeVisible();
});

test('a reviewer asks for information: the applicant gets a push, reads the note and resubmits', async ({
  page,
  newPage,
  stack,
}) => {
  const member = await newMember(stack);
  await submitApplication(member);
  await stack.catchUp();
  const phone = await phoneOf(stack, member);
  await openApp(page, { token: member.token, path: 'candidacies' });
  await expect(shown(page, 'Submitted')).toBeVisible();

  const desk = await newPage();
  const reviewer = await stack.person({ roles: ['reviewer'] });
  await openApp(desk, { token: reviewer.token, path: 'more' });
  await tap(desk, 'Reviewer queue');
  await expect(button(desk, /Torino, district 4/)).toBeVisible();
  await expectAccessible(desk);
  await tap(desk, /Torino, district 4/);
  const [download] = await Promise.all([
    desk.waitForEvent('download'),
    tap(desk, /^ID document/),
  ]);
  expect(await readFile(await download.path())).toEqual(PDF);
  await decide(desk, /^Needs information/, NOTE);
  await expectAccessible(desk);
  await tap(desk, 'Save and notify');
  await expect(shown(desk, 'Status saved')).toBeVisible();
  await tap(desk, 'Back');
  await expect(shown(desk, 'Nothing to review')).toBeVisible();

  expect(await phone.pushes()).toMatchObject([
    { title: 'Your application has news', data: { topic: 'candidacy' } },
  ]);
  await shown(page, 'Your application has news').click();
  await expect(button(page, 'Edit and resubmit')).toBeVisible();
  await expect(shown(page, NOTE)).toBeVisible();

  await tap(page, 'Edit and resubmit');
  await choose(
    page,
    'ID document: Add a photo',
    await photo().webp().toBuffer(),
    'image/webp',
  );
  await expect(shown(page, /^JPEG · /)).toBeVisible();
  await tap(page, 'Resubmit');
  await expect(shown(page, 'Decision')).toBeVisible();
  await tap(desk, 'Check again');
  await expect(button(desk, /Submitted.*Torino, district 4/)).toBeVisible();
});

test('the second of two reviewers is told, and keeps their note', async ({
  page,
  stack,
}) => {
  const { id } = await submitApplication(await newMember(stack));
  const first = await stack.person({
    roles: ['reviewer'],
    first_name: 'Elena',
    last_name: 'Sartori',
  });
  const second = await stack.person({ roles: ['reviewer'] });
  await openApp(page, { token: second.token, path: `candidacies/${id}` });
  await decide(page, /^Rejected/, 'The list is full.');

  await ok(first.post(`/candidacies/${id}/review`, { status: 'accepted' }));
  await tap(page, 'Save and notify');

  await expect(shown(page, 'Changed meanwhile: Accepted')).toBeVisible();
  await expect(shown(page, /^By Elena Sartori/)).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('The list is full.');
  expect((await ok(first.get(`/candidacies/${id}`))).status).toBe('accepted');
});

test('a bad file says why, and one that lost the signal is sent again', async ({
  page,
  stack,
}) => {
  const member = await newMember(stack);
  await openApp(page, { token: member.token, path: 'apply' });
  await fillIn(page, { Constituency: 'Forlì' });

  for (const [content, message] of [
    [
      Buffer.concat([PDF], 10 * MEGABYTE + 1),
      'This file is larger than 10 MB.',
    ],
    [Buffer.alloc(0), 'This file is empty.'],
    [
      Buffer.from('MZ'.padEnd(200)),
      'This file is not in an accepted format (PDF, JPEG, PNG).',
    ],
  ]) {
    await choose(page, 'CV: Add a file', content);
    await expect(field(page, 'CV').getByRole('alert')).toHaveText(message);
  }

  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, 'CV: Add a file'),
  ]);
  const reconnect = await loseSignal(page);
  await chooser.setFiles({
    name: 'cv.jpg',
    mimeType: 'image/jpeg',
    buffer: PDF,
  });
  await expect(button(page, 'Send again')).toBeDisabled();
  await reconnect();
  await tap(page, 'Send again');

  await expect(shown(page, /^PDF · /)).toBeVisible();
  await tap(page, 'Save draft');
  await expect(shown(page, 'Draft saved')).toBeVisible();
  expect((await ok(member.get('/me/candidacies'))).items).toMatchObject([
    { status: 'draft', constituency: 'Forlì' },
  ]);
});
