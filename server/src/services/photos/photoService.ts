import { imageSize } from 'image-size';

import { executeStatement } from '../../database/queries';
import { NotFoundError, ValidationError } from '../../domain/errors';
import { Photo } from '../../models/Photo';
import type { ActorContext } from '../context';

/** The first bytes of each accepted format, in hexadecimal. */
const SIGNATURES = {
  'image/jpeg': /^ffd8ff/,
  'image/png': /^89504e470d0a1a0a/,
  'image/webp': /^52494646.{8}57454250/,
};
const SIGNATURE_BYTES = 12;

function hasDimensions(content: Buffer): boolean {
  try {
    const { width, height } = imageSize(content);
    return width > 0 && height > 0;
  } catch {
    return false;
  }
}

/** The type comes from the content, because the photo is later served with it. */
function getContentType(content: Buffer): string {
  const start = content.toString('hex', 0, SIGNATURE_BYTES);
  const [contentType] = Object.entries(SIGNATURES).find(([, pattern]) => pattern.test(start)) ?? [];
  if (!contentType || !hasDimensions(content)) {
    throw new ValidationError('not_an_image', 'body is not a JPEG, PNG or WebP image');
  }
  return contentType;
}

/** The first upload of an id stays. It takes no business lock, so it never delays a sale. */
export async function savePhoto(context: ActorContext, id: string, content: Buffer): Promise<void> {
  const { businessId } = context.actor;
  const contentType = getContentType(content);
  await executeStatement(
    context,
    `INSERT INTO photos (id, business_id, content_type, content, created_at)
     VALUES ($id, $businessId, $contentType, $content, $createdAt)
     ON CONFLICT (id) DO NOTHING`,
    { id, businessId, contentType, content, createdAt: context.clock.now() },
  );
  const ownCount = await Photo.count({ where: { id, businessId } });
  if (ownCount === 0) throw new NotFoundError('Photo', id);
}
