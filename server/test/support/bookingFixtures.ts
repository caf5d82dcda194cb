import type { TestBusiness } from './testBusiness';
import { expectSuccess } from './testClient';

export async function createRoom(business: TestBusiness, fields: object = {}): Promise<string> {
  const room = await expectSuccess(
    business.owner.post('/rooms', {
      branchId: business.branchId,
      name: 'Suite 1',
      capacity: 1,
      dailyRate: 150_000,
      ...fields,
    }),
  );
  return room.id;
}
