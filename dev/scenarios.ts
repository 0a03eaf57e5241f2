import { generateCoupons } from '@/dev/generateCoupons';
import { createExtremeCoupons, createSampleCoupons } from '@/dev/sampleCoupons';
import type { Coupon } from '@/types/coupon';
import type { PermissionStatus } from '@/types/services/permission';

/** The initial state of the fake device. */
export interface DeviceConditions {
  permissionStatus: PermissionStatus;
  isOffline: boolean;
}

interface Scenario extends DeviceConditions {
  createCoupons: () => Coupon[];
  storageFault?: 'unreadable' | 'full';
}

const SAMPLE_SCENARIO: Scenario = {
  permissionStatus: 'granted',
  isOffline: false,
  createCoupons: createSampleCoupons,
};

const SCENARIOS: Record<string, Scenario> = {
  sample: SAMPLE_SCENARIO,
  empty: { ...SAMPLE_SCENARIO, permissionStatus: 'undetermined', createCoupons: () => [] },
  denied: { ...SAMPLE_SCENARIO, permissionStatus: 'denied' },
  offline: { ...SAMPLE_SCENARIO, isOffline: true },
  extreme: { ...SAMPLE_SCENARIO, createCoupons: createExtremeCoupons },
  medium: { ...SAMPLE_SCENARIO, createCoupons: () => generateCoupons(200) },
  large: { ...SAMPLE_SCENARIO, createCoupons: () => generateCoupons(10_000) },
  unreadable: { ...SAMPLE_SCENARIO, storageFault: 'unreadable' },
  'storage-full': { ...SAMPLE_SCENARIO, storageFault: 'full' },
};

export function getScenario(scenarioName = 'sample'): Scenario {
  const scenario = SCENARIOS[scenarioName];
  if (!scenario) {
    const knownNames = Object.keys(SCENARIOS).join(', ');
    throw new Error(`scenarioName must be one of ${knownNames}, received ${scenarioName}`);
  }
  return scenario;
}
