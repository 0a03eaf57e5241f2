import { registerRootComponent } from 'expo';
import { createElement, lazy } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/app/app-root';
import type { Services } from '@/types/services/services';

// The imports are dynamic because each module throws at load on the other platform.
async function createDevServices(): Promise<Services> {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = await import('./browser/createBrowserServices');
    return createBrowserServices();
  }
  const { createExpoGoServices } = await import('./createExpoGoServices');
  return createExpoGoServices();
}

const DevRoot = lazy(async () => {
  const services = await createDevServices();
  return { default: () => createElement(AppRoot, { services }) };
});

registerRootComponent(() => createElement(DevRoot));
