export default {
  'GET /support/tickets': 'signed_in',
  'POST /support/tickets': 'signed_in',
  'GET /support/tickets/:id': 'signed_in',
  'POST /support/tickets/:id/messages': 'signed_in',
  'POST /support/tickets/:id/close': 'signed_in',
  'GET /admin/support': ['admin'],
  'GET /admin/support/:id': ['admin'],
  'POST /admin/support/:id/messages': ['admin'],
  'POST /admin/support/:id/close': ['admin'],
};
