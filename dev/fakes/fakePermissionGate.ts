import type { PermissionGate, PermissionStatus } from '@/types/services/permission';

export interface FakePermissionGate extends PermissionGate {
  /** Mutable. `promptResult` is the user's answer to the next system prompt. */
  permission: { status: PermissionStatus; promptResult: PermissionStatus; promptCount: number };
}

export function createFakePermissionGate(status: PermissionStatus): FakePermissionGate {
  const permission: FakePermissionGate['permission'] = {
    status,
    promptResult: 'granted',
    promptCount: 0,
  };
  return {
    permission,
    getPermissionStatus: async () => permission.status,
    async requestPermission() {
      if (permission.status === 'undetermined') {
        permission.promptCount += 1;
        permission.status = permission.promptResult;
      }
      return permission.status;
    },
  };
}
