export default {
  'GET /me/export': 'signed_in',
  'DELETE /me': 'signed_in',
  'GET /admin/people/:id/export': ['admin'],
  'DELETE /admin/people/:id': ['admin'],
};
