import { z } from 'zod';

export const fileBody = z.instanceof(Buffer, { message: 'body must hold the bytes of a file' });
