import { ok, stackForSuite } from '@arengo/test/vitest';
import { expect, test } from 'vitest';

const stack = stackForSuite({ demoContent: true });

test('a visitor pages through every post once, newest first', async () => {
  const whole = await ok(stack.visitor.get('/news?limit=100'));
  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(stack.visitor.get(`/news?limit=2&cursor=${cursor}`));
    paged.push(...page.items);
    cursor = page.next_cursor;
  }
  const dates = paged.map((post) => post.published_at);

  expect(paged.length).toBeGreaterThan(4);
  expect(paged).toEqual(whole.items);
  expect(dates).toEqual(dates.toSorted().reverse());
});

test('a category narrows the list', async () => {
  const { items } = await ok(stack.visitor.get('/news?category=speech'));
  expect(new Set(items.map((post) => post.category))).toEqual(
    new Set(['speech']),
  );
});

test.each(['nonsense', btoa('[1,2]'), btoa('null')])(
  'the cursor %s is refused by name',
  async (cursor) => {
    const { status, body } = await stack.visitor.get(`/news?cursor=${cursor}`);
    expect([status, Object.keys(body.fields)]).toEqual([400, ['cursor']]);
  },
);
