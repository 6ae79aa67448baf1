export default { 'GET /news': 'open', 'GET /news/:id': 'open' };
