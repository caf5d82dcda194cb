export const QUEUE_PREFIX = 'queue/';
export const SALE_COUNTER_PREFIX = 'saleCounter/';
export const CLOCK_OFFSET_KEY = 'clockOffsetMs';

/** Outlives sign-out. */
export function getQueuePrefix(userId: string): string {
  return `${QUEUE_PREFIX}${userId}/`;
}

/** Outlives sign-out. */
export function getPhotoQueuePrefix(userId: string): string {
  return `photoQueue/${userId}/`;
}

/** Everything under this prefix is removed at sign-out and at a reset. */
export function getCachePrefix(userId: string): string {
  return `cache/${userId}/`;
}

export function getDeviceKey(businessId: string): string {
  return `device/${businessId}`;
}

export function getSaleCounterKey(branchId: string, devicePrefix: string): string {
  return `${SALE_COUNTER_PREFIX}${branchId}/${devicePrefix}`;
}
