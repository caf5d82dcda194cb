import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildOpenApiDocument } from '../src/http/openApi';
import { routes } from '../src/routes';

const outputPath = path.join(__dirname, '..', 'openapi.json');
writeFileSync(outputPath, `${JSON.stringify(buildOpenApiDocument(routes), null, 2)}\n`);
