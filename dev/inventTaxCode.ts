import { BirthMonth, CheckDigitizer } from '@marketto/codice-fiscale-utils';

/** A well-formed code for that day, with letters that no real name gives. */
export function inventTaxCode(birthDate: string): string {
  const [year = '', month, day] = birthDate.split('-');
  const code = `ZZZTST${year.slice(2)}${BirthMonth[Number(month) - 1]}${day}H501`;
  return `${code}${CheckDigitizer.checkDigit(code)}`;
}
