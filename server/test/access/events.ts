const EDITORS = ['editor', 'admin'];

export default {
  'GET /events': 'open',
  'GET /events/:id': 'open',
  'GET /events/:id/calendar.ics': 'open',
  'GET /admin/events': EDITORS,
  'GET /admin/events/:id': EDITORS,
  'POST /admin/events': EDITORS,
  'PATCH /admin/events/:id': EDITORS,
  'POST /admin/events/:id/cancel': EDITORS,
  'POST /admin/events/:id/messages': EDITORS,
  'POST /admin/events/preview': EDITORS,
  'POST /admin/events/:id/preview': EDITORS,
  'POST /admin/events/:id/cancel/preview': EDITORS,
  'POST /admin/events/:id/messages/preview': EDITORS,
  'GET /admin/events/:id/sendings': EDITORS,
  'GET /admin/event-sendings/:id/unreached': EDITORS,
};
