import { useEffect } from 'react';

import { StackNavigator } from '@/app/navigation/stack-navigator';
import { ErrorBoundary } from '@/components/root/ErrorBoundary';
import { useAppLifecycle } from '@/hooks/root/use-app-lifecycle';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';

/** Keeps the splash screen visible until the stored state has loaded or failed to load. */
export function LaunchGate() {
  const { operatingSystem } = useServices();
  const loadStatus = useAppSelector((state) => state.persistence.loadStatus);
  useAppLifecycle();

  useEffect(() => {
    if (loadStatus !== 'loading') operatingSystem.hideSplashScreen();
  }, [operatingSystem, loadStatus]);

  if (loadStatus === 'loading') return null;
  return (
    <ErrorBoundary>
      <StackNavigator isStateUnreadable={loadStatus === 'unreadable'} />
    </ErrorBoundary>
  );
}
