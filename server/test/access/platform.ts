export default {
  'GET /': 'open',
  'GET /app': 'open',
  'GET /app/*': 'open',
  'GET /office': 'open',
  'GET /office/*': 'open',
  'GET /health': 'open',
  'GET /openapi.json': 'open',
  'GET /movement': 'open',
};
