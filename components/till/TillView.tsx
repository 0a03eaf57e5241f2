import { useState } from 'react';
import { View } from 'react-native';

import { ScannerHelpSheet } from '@/components/till/ScannerHelpSheet';
import { TillFooter } from '@/components/till/TillFooter';
import { TillHeader } from '@/components/till/TillHeader';
import { TillPage } from '@/components/till/TillPage';
import { SPACING } from '@/constants/layout';
import { useTillCode } from '@/hooks/till/use-till-code';
import { useTillPages } from '@/hooks/till/use-till-pages';
import { createStylesHook } from '@/hooks/ui/use-palette';
import { useScreenInsets } from '@/hooks/ui/use-screen-insets';
import { useStaleToastDismissal } from '@/hooks/use-stale-toast-dismissal';
import type { Coupon } from '@/types/coupon';

interface TillViewProps {
  openedCoupon: Coupon;
  onClose: () => void;
}

export function TillView({ openedCoupon, onClose }: TillViewProps) {
  const styles = useStyles();
  const insets = useScreenInsets();
  const pages = useTillPages(openedCoupon);
  const code = useTillCode(pages.currentCoupon);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  useStaleToastDismissal();

  return (
    // The touch target of the footer's link supplies the rest of the bottom inset.
    <View
      style={[styles.root, { paddingTop: insets.top, paddingBottom: insets.bottom - SPACING.sm }]}
    >
      <TillHeader
        pages={pages}
        onClose={onClose}
        onRotate={code.layout.canRotate ? () => code.toggleOption('isRotated') : undefined}
      />
      <TillPage pages={pages} code={code} />
      <TillFooter
        pages={pages}
        onClose={onClose}
        onOpenHelp={code.barcode ? () => setIsHelpOpen(true) : undefined}
      />
      <ScannerHelpSheet isOpen={isHelpOpen} code={code} onClose={() => setIsHelpOpen(false)} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  root: { flex: 1, backgroundColor: palette.background },
}));
