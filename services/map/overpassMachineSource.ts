import { QUERY_TIMEOUT_MS } from '@/constants/machineSearch';
import { buildOverpassQuery } from '@/domain/map/overpassQuery';
import { parseOverpassResponse } from '@/domain/map/overpassResponse';
import { runWithTimeout } from '@/services/map/runWithTimeout';
import type { MachineQueryResult, MachineSource } from '@/types/services/machineSource';

const OVERPASS_URL = 'https://overpass-api.de/api/interpreter';

// The public server answers 406 unless the User-Agent names the app.
const USER_AGENT = 'Kapsel (pl.kapsel.app)';

async function postQuery(
  interpreterUrl: string,
  query: string,
  signal: AbortSignal,
): Promise<MachineQueryResult> {
  const response = await fetch(interpreterUrl, {
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded', 'User-Agent': USER_AGENT },
    body: `data=${encodeURIComponent(query)}`,
    // expo/fetch stores and sends cookies by default, which would link one user's queries.
    credentials: 'omit',
    signal,
  });
  const machines = response.ok ? parseOverpassResponse(await response.text()) : null;
  return machines ? { status: 'success', machines } : { status: 'refused' };
}

export function createOverpassMachineSource(interpreterUrl = OVERPASS_URL): MachineSource {
  return {
    async fetchMachines(center) {
      const query = buildOverpassQuery(center);
      try {
        // An abort signal alone is not enough: the global fetch is expo/fetch, whose text() never
        // settles on Android after an abort or a lost connection.
        return await runWithTimeout(
          (signal) => postQuery(interpreterUrl, query, signal),
          QUERY_TIMEOUT_MS,
        );
      } catch {
        return { status: 'unreachable' };
      }
    },
  };
}
