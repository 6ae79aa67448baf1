export default {
  'POST /events/:id/checkins': ['staff'],
  'POST /events/:id/checkins/batch': ['staff'],
  'GET /events/:id/conflicts': ['staff'],
  'GET /events/:id/door-list': ['staff'],
  'POST /events/:id/door-list/search': ['staff'],
  'POST /cards/verify': ['staff'],
  'GET /ws/events/:id/door': ['staff'],
};
