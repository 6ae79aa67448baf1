import { problems } from '@arengo/contract/core';
import { isDeepStrictEqual } from 'node:util';
import { Refusal } from './refusal';

/**
 * What to write to a locked row that several people edit. Undefined if it is
 * so already, as after a lost reply; a refusal if someone else saved first.
 */
export function changesTo<Edit extends { version?: number }>(
  row: { version: number },
  { version = row.version, ...edit }: Edit,
): (Omit<Edit, 'version'> & { version: number }) | undefined {
  if (isDeepStrictEqual({ ...row, ...edit }, row)) return undefined;
  if (version !== row.version) throw new Refusal(problems.edited_meanwhile);
  return { ...edit, version: row.version + 1 };
}
