import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { AppRoot } from '@/app/app-root';
import { createDeviceServices } from '@/services/createDeviceServices';

const services = createDeviceServices();

void preventAutoHideAsync();
registerRootComponent(() => createElement(AppRoot, { services }));
