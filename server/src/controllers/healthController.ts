import type { ControllerRequest } from '../http/route';
import type { AppContext } from '../services/context';

export async function checkHealth({
  context,
}: ControllerRequest<object, AppContext>): Promise<{ status: 'ok' }> {
  await context.database.authenticate();
  return { status: 'ok' };
}
