import { evictOldestDepartures, getDeparturesQueryKey } from './departureCache';
import { createPersistedQueryClient } from './queryClient';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { MAX_CACHED_STOP_COUNT } from '../config/departures';

test('storage keeps the departures of the most recent stops only', async () => {
  const storage = createFakeStorage();
  const cache = createPersistedQueryClient(storage);
  for (let index = 0; index <= MAX_CACHED_STOP_COUNT; index += 1) {
    await cache.queryClient.fetchQuery({
      queryKey: getDeparturesQueryKey(`izu:${index}`),
      queryFn: () => ({ items: [] }),
      meta: { persist: true },
    });
    await jest.advanceTimersByTimeAsync(1_000);
  }

  await evictOldestDepartures(cache);

  const keys = await storage.getAllKeys();
  expect(keys).toHaveLength(MAX_CACHED_STOP_COUNT);
  expect(keys).not.toContainEqual(expect.stringContaining('izu:0'));
});
