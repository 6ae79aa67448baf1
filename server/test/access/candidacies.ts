export default {
  'GET /me/candidacies': 'signed_in',
  'POST /candidacies': 'signed_in',
  'GET /candidacies/:id': 'signed_in',
  'PATCH /candidacies/:id': 'signed_in',
  'POST /candidacies/:id/submit': 'signed_in',
  'POST /candidacies/:id/withdraw': 'signed_in',
  'POST /candidacies/:id/attachments': 'signed_in',
  'GET /candidacies/:id/attachments/:attachment_id': 'signed_in',
  'DELETE /candidacies/:id/attachments/:attachment_id': 'signed_in',
  'GET /review/candidacies': ['reviewer'],
  'POST /candidacies/:id/review': ['reviewer'],
};
