export const NETWORK_IDS = [
  'biedronka',
  'lidl',
  'kaufland',
  'zabka',
  'netto',
  'aldi',
  'carrefour',
  'rossmann',
  'other',
] as const;

export type NetworkId = (typeof NETWORK_IDS)[number];

export type BuiltInNetworkId = Exclude<NetworkId, 'other'>;
