import { fullName } from '@arengo/contract/accounts';
import type { UserRow } from '../accounts/tables';
import type { PaymentRow } from './tables';

/** What the books must still say about a payer after their account is gone. */
export function payerColumns(
  payer: UserRow,
): Pick<PaymentRow, 'user_id' | 'payer_name' | 'payer_tax_code'> {
  return {
    user_id: payer.id,
    payer_name: fullName(payer),
    payer_tax_code: payer.tax_code,
  };
}
