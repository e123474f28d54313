export function registerRoutes(router) {
  router.get('/about', (_request, response) => {
    response.json({ supportEmail: 'support@example.org' });
  });
}
