import { ValidationError } from '@domain/errors';

import { createSyncedDevice } from '@test/TestDevice';

import { getPhotoId } from './PhotoQueue';

const BYTES = new Uint8Array([0xff, 0xd8, 0xff]);

describe('PhotoQueue', () => {
  it('uploads a photo that was queued offline before a restart', async () => {
    const { server, device } = await createSyncedDevice();
    server.isReachable = false;
    const photoUrl = await device.photoQueue.add(BYTES);
    await expect(device.photoQueue.uploadAll()).rejects.toMatchObject({ code: 'network_error' });
    server.isReachable = true;

    await (await device.reopen()).photoQueue.uploadAll();

    expect(server.requests.at(-1)).toMatchObject({ method: 'PUT', path: photoUrl });
  });

  it('frees the device once the photo is uploaded', async () => {
    const { device } = await createSyncedDevice();
    const photoUrl = await device.photoQueue.add(BYTES);

    await device.photoQueue.uploadAll();

    expect(device.state.waitingPhotoIds).toEqual([]);
    expect(await device.options.photoStore.read(getPhotoId(photoUrl))).toBeNull();
  });

  it('keeps a refused photo and uploads the others', async () => {
    const { server, device } = await createSyncedDevice();
    await device.photoQueue.add(BYTES);
    await device.photoQueue.add(BYTES);
    const [refusedId] = device.state.waitingPhotoIds;
    server.routes['PUT /photos/:id'] = ({ params }) => {
      if (params.id === refusedId) throw new ValidationError('not_an_image', 'refused');
    };

    await expect(device.photoQueue.uploadAll()).rejects.toMatchObject({ status: 422 });

    expect(device.state.waitingPhotoIds).toEqual([refusedId]);
  });

  it("does not show one user's photos to another", async () => {
    const { device } = await createSyncedDevice();
    await device.photoQueue.add(BYTES);

    const otherDevice = await device.reopen({ userId: 'another-user' });

    expect(otherDevice.state.waitingPhotoIds).toEqual([]);
  });

  it('refuses a photo above 10 MB', async () => {
    const { device } = await createSyncedDevice();

    const addition = device.photoQueue.add(new Uint8Array(10 * 1024 * 1024 + 1));

    await expect(addition).rejects.toMatchObject({ code: 'photo_too_large' });
  });

  it('reports full storage', async () => {
    const { device, storage } = await createSyncedDevice();
    storage.isFull = true;

    await expect(device.photoQueue.add(BYTES)).rejects.toMatchObject({ code: 'storage_full' });
  });
});
