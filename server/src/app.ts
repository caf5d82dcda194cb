import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';

import { createRouter } from './http/router';
import { createWebAppRouter } from './http/webApp';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errorHandler';
import { routes } from './routes';
import type { AppContext } from './services/context';

export interface AppOptions {
  /** The web export to serve under `/app`. */
  webDirectory?: string;
}

export function createApp(context: AppContext, { webDirectory }: AppOptions = {}): Express {
  const app = express();
  app.use(
    helmet({
      contentSecurityPolicy: {
        directives: { imgSrc: ["'self'", 'data:', 'blob:'], upgradeInsecureRequests: null },
      },
    }),
  );
  // Any origin may call the API: it takes bearer tokens and no cookies.
  app.use(cors({ exposedHeaders: ['Content-Disposition'], maxAge: 7_200 }));
  app.use(compression());
  app.use(createRouter(context, routes));
  if (webDirectory) app.use(createWebAppRouter(webDirectory));
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(context.logger));
  return app;
}
