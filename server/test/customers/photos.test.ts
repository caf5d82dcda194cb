import { randomUUID } from 'node:crypto';

import { PNG } from '../support/images';
import { addStaff, createTestBusiness } from '../support/testBusiness';
import { createClient, expectSuccess } from '../support/testClient';

// An image of one pixel.
const WEBP = Buffer.from('UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==', 'base64');

function putPhoto(client, path, content) {
  return client.request('put', path).type('image/jpeg').send(content);
}

async function uploadPhoto(content = PNG) {
  const business = await createTestBusiness();
  const path = `/photos/${randomUUID()}`;
  await expectSuccess(putPhoto(business.owner, path, content));
  return { business, path };
}

describe('PUT /photos/{id}', () => {
  it.each([
    ['image/png', PNG],
    ['image/webp', WEBP],
  ])('stores %s with the type of its content', async (type, content) => {
    const { business, path } = await uploadPhoto(content);

    expect(await business.owner.get(path)).toMatchObject({ type, body: content });
  });

  it('succeeds again and keeps the first photo', async () => {
    const { business, path } = await uploadPhoto();

    const response = await putPhoto(business.owner, path, WEBP);

    expect(response.status).toBe(204);
    expect((await business.owner.get(path)).body).toEqual(PNG);
  });

  it("answers 404 for another business's id", async () => {
    const { path } = await uploadPhoto();
    const other = await createTestBusiness();

    expect((await putPhoto(other.owner, path, WEBP)).status).toBe(404);
  });

  it.each([
    ['SVG', 422, Buffer.from('<svg width="1" height="1"></svg>')],
    ['text after a JPEG signature', 422, Buffer.from('\xff\xd8\xff not a photo', 'latin1')],
    ['an empty body', 422, Buffer.alloc(0)],
    ['more than 10 MB', 413, Buffer.concat([PNG, Buffer.alloc(10 * 1024 * 1024)])],
  ])('refuses %s with %i', async (_case, status, content) => {
    const { owner } = await createTestBusiness();

    expect((await putPhoto(owner, `/photos/${randomUUID()}`, content)).status).toBe(status);
  });
});

describe('GET /photos/{id}', () => {
  it.each([
    ['a groomer', 200, (business) => addStaff(business, 'groomer')],
    ['inventory staff', 403, (business) => addStaff(business, 'inventory')],
    ['a visitor', 401, async () => createClient()],
    ['another business', 404, async () => (await createTestBusiness()).owner],
  ])('answers %s with %i', async (_case, status, createCaller) => {
    const { business, path } = await uploadPhoto();
    const caller = await createCaller(business);

    expect((await caller.get(path)).status).toBe(status);
  });

  it('lets only the same token reuse a cached copy', async () => {
    const { business, path } = await uploadPhoto();

    const { headers } = await business.owner.get(path);

    expect(headers['cache-control']).toContain('private');
    expect(headers.vary).toContain('Authorization');
  });
});
