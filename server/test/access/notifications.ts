export default {
  'POST /me/device-tokens': 'signed_in',
  'DELETE /me/device-tokens': 'signed_in',
  'GET /me/notifications': 'signed_in',
  'GET /me/notifications/status': 'signed_in',
  'POST /me/notifications/:id/read': 'signed_in',
  'POST /me/notifications/read': 'signed_in',
  'POST /me/notifications/test': 'signed_in',
  'GET /ws/notifications': 'signed_in',
};
