import { ok, stackForSuite } from '@arengo/test/vitest';
import { expect, test } from 'vitest';

const stack = stackForSuite({ demoContent: true });

test.each([
  ['support_tickets', '/admin/support'],
  ['reported_posts', '/moderation/posts'],
  ['candidacies', '/review/candidacies'],
])('%s counts what %s lists', async (kind, queue) => {
  const team = await stack.person({
    roles: ['admin', 'moderator', 'reviewer'],
  });
  const { items } = await ok(team.get(queue));
  expect(items).not.toEqual([]);
  expect((await ok(team.get('/admin/overview/waiting')))[kind]).toBe(
    items.length,
  );
});
