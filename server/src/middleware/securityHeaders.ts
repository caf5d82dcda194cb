import type { RequestHandler } from 'express';
import helmet from 'helmet';

export function createSecurityHeaders(): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
        scriptSrc: ["'self'"],
        // React Native for Web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Photos are fetched with the bearer token and shown from object URLs.
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
      },
    },
  });
}
