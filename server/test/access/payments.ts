export default {
  'POST /payments': 'signed_in',
  'GET /payments/:id': 'signed_in',
  'POST /payments/:id/cancel': 'signed_in',
  'GET /me/open-payments': 'signed_in',
  'GET /payments/return': 'open',
  'POST /payments/webhook': 'open',
  'POST /admin/payments/:id/retry-refund': ['admin'],
};
