import type { IconName } from '@/components/ui/graphics/AppIcon';
import { CapMark } from '@/components/ui/graphics/CapMark';
import { usePalette } from '@/hooks/ui/use-palette';
import type { BadgeId } from '@/types/badge';

const BADGE_ICONS: Record<BadgeId, IconName> = {
  firstCoupon: 'flag',
  tenCoupons: 'confirmation-number',
  fiftyCoupons: 'emoji-events',
  hundredZloty: 'savings',
  threeMonthStreak: 'local-fire-department',
  noLossMonth: 'verified',
};

interface BadgeEmblemProps {
  badgeId: BadgeId;
  size: number;
  isLocked?: boolean;
}

export function BadgeEmblem({ badgeId, size, isLocked }: BadgeEmblemProps) {
  const palette = usePalette();
  return (
    <CapMark
      size={size}
      icon={BADGE_ICONS[badgeId]}
      capColor={isLocked ? palette.border : palette.primary}
      detailColor={isLocked ? palette.textSecondary : palette.onPrimary}
    />
  );
}
