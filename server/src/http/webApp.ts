import express, { Router } from 'express';

export function createWebAppRouter(webDirectory: string): Router {
  const router = Router();
  router.get('/', (_request, response) => response.redirect('/app/'));
  // The home screen's path is /app, which is outside the service worker's default scope of /app/.
  router.use(
    '/app',
    express.static(webDirectory, {
      setHeaders: (response) => response.setHeader('Service-Worker-Allowed', '/app'),
    }),
  );
  // Every other path is a screen, which the app resolves.
  router.get('/app/*screenPath', (_request, response) =>
    response.sendFile('index.html', { root: webDirectory }),
  );
  return router;
}
