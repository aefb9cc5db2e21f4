import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createRuntime } from '@/runtime';

import { App } from '../App';
import { addConnectionSwitch } from './controls/connectionSwitch';
import { DevControls } from './controls/DevControls';

// Each module loads libraries that fail at import on the other platform.
/* eslint-disable @typescript-eslint/no-require-imports */
const { createDevPlatform }: typeof import('./phoneServices') =
  Platform.OS === 'web' ? require('./previewServices') : require('./phoneServices');
/* eslint-enable @typescript-eslint/no-require-imports */

const platform = createDevPlatform();
const runtime = createRuntime(addConnectionSwitch(platform.services));

registerRootComponent(() => (
  <App runtime={runtime}>
    <DevControls platform={platform} />
  </App>
));
