import type { FuelCode } from '@centilitre/domain';
import { router } from 'expo-router';

/** Opens Station Detail, with the history of `fuel` selected when it is given. */
export function openStation(stationId: string, fuel?: FuelCode): void {
  router.navigate({ pathname: '/station/[id]', params: { id: stationId, ...(fuel && { fuel }) } });
}

/** A screen opened by a link at launch may have nothing beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
