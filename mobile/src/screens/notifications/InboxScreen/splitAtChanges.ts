import type { Change } from '@arengo/contract/events';
import type { Notice } from '@arengo/contract/notifications';

/** A notice's text in pieces, with each `old → new` that its data names set apart. */
export function splitAtChanges({ body, data }: Notice): (string | Change)[] {
  const parts: (string | Change)[] = [];
  let rest = body;
  for (const subject of ['time', 'place']) {
    const [was, now] = [data[`was_${subject}`], data[`now_${subject}`]];
    const phrase = `${was} → ${now}`;
    const start = rest.indexOf(phrase);
    if (typeof was !== 'string' || typeof now !== 'string' || start < 0)
      continue;
    parts.push(rest.slice(0, start), { was, now });
    rest = rest.slice(start + phrase.length);
  }
  return [...parts, rest];
}
