const { URL } = require('node:url');

/** Returns the setting API_URL without a trailing slash. Throws unless it is an HTTPS URL. */
function readApiUrl() {
  const url = URL.parse(process.env.API_URL ?? '');
  if (url?.protocol !== 'https:' || url.username || url.search || url.hash) {
    throw new Error(
      'API_URL must be an https:// URL with no credentials, query or fragment, such as ' +
        'https://api.example.org. For development, use "npm run dev".',
    );
  }
  return url.href.replace(/\/+$/, '');
}

// Completes app.json for a release build.
module.exports = ({ config }) => ({ ...config, extra: { ...config.extra, apiUrl: readApiUrl() } });
