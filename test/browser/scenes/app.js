const { findDemoVenue } = require('../support/api');
const { API_URL } = require('../support/environment');

module.exports = [
  {
    name: 'render-error',
    async show(openApp) {
      const venue = await findDemoVenue('Forno Verde');
      // A null `cautions` violates the API's schema, so the venue screen throws while rendering.
      const json = { ...venue, cautions: null };
      const response = { json, headers: { 'Access-Control-Allow-Origin': '*' } };
      const { page, t } = await openApp({
        path: `/venues/${venue.id}`,
        position: null,
        beforeLoad: (newPage) =>
          newPage.route(`${API_URL}/venues/${venue.id}`, (route) => route.fulfill(response)),
      });
      await page.getByText(t('common.crash.title')).waitFor();
    },
  },
];
