import { useEffect, useEffectEvent } from 'react';

import { useVisibleToasts } from '@/hooks/ui/use-toasts';

/** On mount, dismisses the toasts of earlier screens, except those that offer an action. */
export function useStaleToastDismissal(): void {
  const toasts = useVisibleToasts();

  const dismissStaleToasts = useEffectEvent(() => {
    toasts.filter((toast) => !toast.action).forEach((toast) => toast.dismissToast());
  });

  useEffect(() => dismissStaleToasts(), []);
}
