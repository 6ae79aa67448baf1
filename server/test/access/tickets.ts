export default {
  'POST /events/:id/tickets': 'signed_in',
  'GET /me/tickets': 'signed_in',
  'GET /tickets/:id': 'signed_in',
  'POST /tickets/:id/cancel': 'signed_in',
  'PUT /tickets/:id/reminders': 'signed_in',
  'GET /events/:id/seat-request': 'signed_in',
  'PUT /events/:id/seat-request': 'signed_in',
  'DELETE /events/:id/seat-request': 'signed_in',
};
