import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';

import { createRouter } from './http/router';
import { createWebAppRouter } from './http/webApp';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errorHandler';
import { createRateLimit } from './middleware/rateLimit';
import { createRequestLog } from './middleware/requestLog';
import { createSecurityHeaders } from './middleware/securityHeaders';
import { routes } from './routes';
import type { AppContext } from './services/context';

export interface AppOptions {
  /** The web export to serve under `/app`. */
  webDirectory?: string;
  /** How many proxies in front of the server may set `X-Forwarded-For`. */
  proxyCount?: number;
}

export function createApp(
  context: AppContext,
  { webDirectory, proxyCount = 0 }: AppOptions = {},
): Express {
  const app = express();
  app.set('trust proxy', proxyCount);
  app.use(createRequestLog(context.logger));
  app.use(createSecurityHeaders());
  // Any origin may call the API: it takes bearer tokens and no cookies.
  app.use(cors({ exposedHeaders: ['Content-Disposition'], maxAge: 7_200 }));
  app.use(compression());
  if (webDirectory) app.use(createWebAppRouter(webDirectory));
  app.use(createRateLimit());
  app.use(createRouter(context, routes));
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(context.logger));
  return app;
}
