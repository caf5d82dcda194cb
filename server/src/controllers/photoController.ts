import type { ControllerRequest } from '../http/route';
import { Photo } from '../models/Photo';
import type { IdParams } from '../schemas/commonSchemas';
import { savePhoto } from '../services/photos/photoService';
import { getOwnedRow } from '../services/scope';
import { runReadTransaction } from '../services/transactions';

export function uploadPhoto({
  context,
  params,
  body,
}: ControllerRequest<{ params: IdParams; body: Buffer }>): Promise<void> {
  return savePhoto(context, params.id, body);
}

export async function downloadPhoto({
  context,
  params,
  response,
}: ControllerRequest<{ params: IdParams }>): Promise<void> {
  const photo = await runReadTransaction(context, (readContext) =>
    getOwnedRow(readContext, Photo, params.id),
  );
  // A browser may reuse its copy, but only for the token that fetched it.
  response.set('Cache-Control', 'private, max-age=31536000, immutable').vary('Authorization');
  response.type(photo.contentType).send(photo.content);
}
