import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '@/types/services/permission';

/** After one refusal Android reports `denied` but can still prompt, so `canAskAgain` decides. */
export function convertPermissionResponse({
  granted,
  canAskAgain,
}: Pick<PermissionResponse, 'granted' | 'canAskAgain'>): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
