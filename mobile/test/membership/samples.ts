import { act, fireEvent, screen } from '@testing-library/react-native';
import { page } from '../support/renderApp';

export const anOffer = (year) => ({
  year,
  fee_cents: 2000,
  expires_at: `${year}-12-31`,
});

export const aCard = (year, fields = {}) => ({
  ...anOffer(year),
  id: `membership-${year}`,
  card_number: '0048213',
  status: 'active',
  qr_token: `ARC${year}`,
  paid_at: '2027-01-10T09:00:00.000Z',
  ...fields,
});

export const UNPAID = aCard(2027, { status: 'pending_payment', paid_at: null });

export const aPayment = (fields = {}) => ({
  id: 'payment-1',
  purpose: 'membership',
  ref_id: UNPAID.id,
  subject: '2027',
  provider: 'card',
  amount_cents: 2000,
  status: 'created',
  checkout_url: 'https://bank.example.org/pay/1',
  refund_reason: null,
  ...fields,
});

export const NO_CARD_YET = {
  'GET /me/card': { card: null },
  'GET /me/memberships/:id': UNPAID,
  'GET /me/open-payments': page([]),
  'GET /membership/offers': page([anOffer(2027)]),
};

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}
