import { CODE_DIGITS } from '@arengo/contract/accounts';

const WHOLE_CODE = new RegExp(`(\\d[ -]?){${CODE_DIGITS}}`);

/** The digits to show once the input holds `text`. A pasted code replaces what was typed, even amid the mail's other words. */
export function codeAfterEdit(before: string, text: string): string {
  const added = text.startsWith(before) ? text.slice(before.length) : text;
  const code = WHOLE_CODE.exec(added)?.[0] ?? text;
  return code.replace(/\D/g, '').slice(0, CODE_DIGITS);
}
