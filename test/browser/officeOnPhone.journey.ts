import { askForHelp } from '@arengo/test/content';
import { openOfficeAs, press } from '@arengo/test/office';
import { join } from '@arengo/test/payments';
import { expect, expectAccessible, ok, test } from '@arengo/test/playwright';

test.use({ locale: 'it-IT', viewport: { width: 360, height: 740 } });

const clippedText = (page) =>
  page
    .locator('main :is(td, dd, p, a, button)')
    .evaluateAll((parts) =>
      parts
        .filter(
          (part) =>
            part.getBoundingClientRect().right > window.innerWidth ||
            (getComputedStyle(part).textOverflow === 'ellipsis' &&
              part.scrollWidth > part.clientWidth),
        )
        .map((part) => part.textContent),
    );

test('in Italian on a small phone, no list or record is clipped', async ({
  page,
  stack,
}) => {
  const person = await stack.person({
    first_name: 'Maria Addolorata',
    last_name: 'Dell’Acquasanta',
  });
  await join(stack, person);
  await askForHelp(person, 'Dove trovo la ricevuta?');
  const [event] = (await ok(stack.visitor.get('/events'))).items;
  const record = `people/${person.user.id}`;
  const admin = await openOfficeAs(page, stack, 'admin');
  await ok(admin.patch(`/admin/${record}/roles`, { staff: true }));

  for (const path of [
    'overview',
    `events/${event.id}?tab=attendees`,
    'news',
    'documents',
    'people',
    'memberships',
    'memberships/fees',
    'payments',
    'support',
    'audit',
    record,
  ]) {
    await page.goto(`/office/${path}`);
    await expect(page.getByRole('cell').first()).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    expect.soft(await clippedText(page), path).toEqual([]);
  }
  await expectAccessible(page);

  await press(page, 'Elimina l’account');
  await expect(
    page.getByRole('button', { name: 'Elimina per sempre' }),
  ).toBeInViewport({ ratio: 1 });
});
