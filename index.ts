import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { getProductionApiUrl } from '@/config/apiUrl';
import { createRuntime } from '@/runtime';
import { createDeviceServices } from '@/services/deviceServices';

import { App } from './App';

// Created at module scope: the background location task runs with no component mounted.
const runtime = createRuntime(createDeviceServices(getProductionApiUrl()));

registerRootComponent(() => createElement(App, { runtime }));
