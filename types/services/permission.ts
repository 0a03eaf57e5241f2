/** `undetermined`: the system prompt can be shown. `denied`: only system settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface PermissionGate {
  getPermissionStatus: () => Promise<PermissionStatus>;
  /** Shows the system prompt where the system allows it, and returns the resulting status. */
  requestPermission: () => Promise<PermissionStatus>;
}
