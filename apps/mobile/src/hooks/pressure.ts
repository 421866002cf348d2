import { MS_PER_HOUR } from '@quiltday/core/calendar/wallClock';
import type { PressureOutlook } from '@quiltday/core/pressure/outlook';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { loadPressureOutlook } from '../actions/pressure/loadPressureOutlook';
import { refreshPressure } from '../actions/pressure/refreshPressure';
import { clearLocation, setLocationFromCity, setLocationFromDevice } from '../actions/pressure/setLocation';
import { useRuntime } from '../contexts/RuntimeContext';
import { useSettings } from '../contexts/SettingsContext';
import { createActionHook } from './createActionHook';
import { createQueryHook } from './createQueryHook';
import { useAppStateChange } from './useAppStateChange';

export const usePressureOutlook = createQueryHook('pressureOutlook', ({ store, settings, clock }) =>
  store.read((db) => loadPressureOutlook(db, settings.get().lastLocation, clock.getTime())),
);

/** Fetches the forecast each hour and foreground, and when the location or `outlookKind` changes. */
export function usePressureRefresh(
  outlookKind: PressureOutlook['kind'] | undefined,
): UseQueryResult<Awaited<ReturnType<typeof refreshPressure>>> {
  const runtime = useRuntime();
  const { lastLocation } = useSettings();
  const hourIndex = useSyncExternalStore(runtime.clock.subscribe, () =>
    Math.floor(runtime.clock.getTime() / MS_PER_HOUR),
  );
  const query = useQuery({
    queryKey: ['remote', 'pressure', lastLocation, hourIndex, outlookKind],
    enabled: outlookKind !== undefined,
    queryFn: () => refreshPressure(runtime),
  });
  useAppStateChange((state) => {
    if (state === 'active') void query.refetch({ cancelRefetch: false });
  });
  return query;
}

export const useSearchCities = createActionHook(({ pressure }, name: string) => pressure.searchCities(name), {
  allowsOverlap: true,
});
export const useSetLocationFromDevice = createActionHook(setLocationFromDevice);
export const useSetLocationFromCity = createActionHook(setLocationFromCity);
export const useClearLocation = createActionHook(clearLocation);
