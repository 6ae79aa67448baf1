export default {
  'GET /documents': 'open',
  'GET /documents/:id': 'open',
  'GET /documents/:id/file': 'open',
  'POST /admin/documents': ['editor', 'admin'],
  'PATCH /admin/documents/:id': ['editor', 'admin'],
  'DELETE /admin/documents/:id': ['editor', 'admin'],
};
