import { useEffect, useState } from 'react';

import { subscribeToConnectivity, subscribeToForeground } from '@/platform/appEvents';
import { systemClock } from '@/platform/clock';
import { getDeviceName } from '@/platform/deviceName';
import { photoStore } from '@/platform/photoStore';
import { runExclusive } from '@/platform/runExclusive';
import { storage } from '@/platform/storage';
import { SyncEngine } from '@/sync/SyncEngine';
import type { SyncOptions } from '@/sync/syncOptions';

import { useServices } from './ServicesContext';

type Identity = Pick<SyncOptions, 'token' | 'userId' | 'businessId' | 'staffId'>;
type LoadResult = PromiseSettledResult<SyncEngine>;

/** Runs a sync engine while mounted. Returns null until it has read the device's storage. */
export function useRunningEngine({
  token,
  userId,
  businessId,
  staffId,
}: Identity): SyncEngine | null {
  const { apiUrl, fetch } = useServices();
  const [loadResult, setLoadResult] = useState<LoadResult | null>(null);

  useEffect(() => {
    const platform = {
      storage,
      photoStore,
      runExclusive,
      clock: systemClock,
      deviceName: getDeviceName(),
    };
    const engine = new SyncEngine({
      ...platform,
      apiUrl,
      fetch,
      token,
      userId,
      businessId,
      staffId,
    });
    let isMounted = true;

    void Promise.allSettled([engine.client.load().then(() => engine)]).then(([result]) => {
      if (!isMounted) return;
      if (result.status === 'fulfilled') engine.start();
      setLoadResult(result);
    });
    const unsubscribeFromForeground = subscribeToForeground(() => engine.syncNow());
    const unsubscribeFromConnectivity = subscribeToConnectivity(() => engine.syncNow());

    return () => {
      isMounted = false;
      unsubscribeFromForeground();
      unsubscribeFromConnectivity();
      engine.stop();
    };
  }, [apiUrl, fetch, token, userId, businessId, staffId]);

  if (loadResult?.status === 'rejected') throw loadResult.reason;
  return loadResult?.value ?? null;
}
