import { createFormatter } from '@arengo/contract/time';
import { currentLanguage } from './language';

/** A text that depends on a count, which takes the place of `#`. */
export function plural(one: string, other: string): (count: number) => string {
  return (count) =>
    (count === 1 ? one : other).replace(
      '#',
      createFormatter(currentLanguage(), 'UTC').count(count),
    );
}
