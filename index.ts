import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { readApiUrl } from '@/infrastructure/config/apiUrl';
import { createNativeServices } from '@/infrastructure/device/native/nativeServices';

const services = createNativeServices(readApiUrl());

registerRootComponent(() => createElement(App, { services }));
