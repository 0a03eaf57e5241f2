import type { PixelSize } from '@/types/services/viewCapturer';

export const SHARE_CARD_SIZE: PixelSize = { width: 1080, height: 1350 };
export const SHARE_CARD_COLORS = { background: '#0F172A', cap: '#222A3B' };
