export default {
  'GET /membership/offers': 'open',
  'POST /me/memberships': 'signed_in',
  'GET /me/memberships/:id': 'signed_in',
  'GET /me/card': 'signed_in',
  'GET /admin/fees': ['admin'],
  'PUT /admin/fees/:year': ['admin'],
  'POST /admin/people/:id/memberships': ['admin'],
  'POST /admin/people/:id/revocation': ['admin'],
  'DELETE /admin/people/:id/revocation': ['admin'],
};
