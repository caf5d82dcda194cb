import { z } from 'zod';

import { checkHealth } from '../controllers/healthController';
import { defineRoute } from '../http/route';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the server reaches its database',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    controller: checkHealth,
  }),
];
