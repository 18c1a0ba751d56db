import type { Route } from '@/api/types';
import { useSavedCopy } from '@/hooks/saved/useSavedCopy';

import { DownloadRow } from './DownloadRow';

/** The download of a planned route. Renders nothing unless it is saved and its map is incomplete. */
export function DownloadStatus({ route }: { route: Route }) {
  const savedCopy = useSavedCopy(route);
  return savedCopy ? <DownloadRow savedRoute={savedCopy} /> : null;
}
