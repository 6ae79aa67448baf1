export default {
  'GET /.well-known/apple-app-site-association': 'open',
  'GET /.well-known/assetlinks.json': 'open',
};
