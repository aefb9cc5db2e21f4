import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createRuntime } from '@/runtime';

import { App } from '../App';

// Each module loads libraries that fail at import on the other platform.
/* eslint-disable @typescript-eslint/no-require-imports */
const { createDevServices }: typeof import('./phoneServices') =
  Platform.OS === 'web' ? require('./previewServices') : require('./phoneServices');
/* eslint-enable @typescript-eslint/no-require-imports */

const runtime = createRuntime(createDevServices());

registerRootComponent(() => <App runtime={runtime} />);
