import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/use-services';
import type { PermissionGate, PermissionStatus } from '@/types/services/permission';

async function ensurePermission(gate: PermissionGate): Promise<PermissionStatus> {
  try {
    const status = await gate.getPermissionStatus();
    return status === 'granted' ? status : await gate.requestPermission();
  } catch {
    // This status shows a button that repeats the request.
    return 'undetermined';
  }
}

/** Requests the permission on mount. `permissionStatus` is null until the user has answered. */
export function useCameraPermission() {
  const { camera } = useServices();
  const [permissionStatus, setPermissionStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    void ensurePermission(camera).then(setPermissionStatus);
    // The user can grant the permission in the system settings. Revoking it restarts the app.
    const subscription = AppState.addEventListener('change', async (appState) => {
      if (appState !== 'active') return;
      if ((await camera.getPermissionStatus()) === 'granted') setPermissionStatus('granted');
    });
    return () => subscription.remove();
  }, [camera]);

  function repeatRequest() {
    void ensurePermission(camera).then(setPermissionStatus);
  }

  return { permissionStatus, repeatRequest };
}
