const EDITORS = ['editor', 'admin'];

export default {
  'GET /news': 'open',
  'GET /news/:id': 'open',
  'GET /news/pictures/:id': 'open',
  'GET /admin/news': EDITORS,
  'POST /admin/news': EDITORS,
  'POST /admin/news/pictures': EDITORS,
  'POST /admin/news/preview': EDITORS,
  'GET /admin/news/:id': EDITORS,
  'PATCH /admin/news/:id': EDITORS,
  'DELETE /admin/news/:id': EDITORS,
  'GET /admin/news/:id/sending': EDITORS,
};
