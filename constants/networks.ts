import type { BuiltInNetworkId, NetworkId } from '@/types/network';

export const NETWORK_NAMES: Record<BuiltInNetworkId, string> = {
  biedronka: 'Biedronka',
  lidl: 'Lidl',
  kaufland: 'Kaufland',
  zabka: 'Żabka',
  netto: 'Netto',
  aldi: 'Aldi',
  carrefour: 'Carrefour',
  rossmann: 'Rossmann',
};

export const NETWORK_TILE_COLORS: Record<NetworkId, { fill: string; text: string }> = {
  biedronka: { fill: '#FFD500', text: '#7F1D1D' },
  lidl: { fill: '#0050AA', text: '#FFF000' },
  kaufland: { fill: '#D40511', text: '#FFFFFF' },
  zabka: { fill: '#006420', text: '#FFFFFF' },
  netto: { fill: '#FFD950', text: '#000000' },
  aldi: { fill: '#001E78', text: '#FFFFFF' },
  carrefour: { fill: '#1E5BC6', text: '#FFFFFF' },
  rossmann: { fill: '#A3002A', text: '#FFFFFF' },
  other: { fill: '#475569', text: '#FFFFFF' },
};
