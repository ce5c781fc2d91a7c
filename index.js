import { registerRootComponent } from 'expo';
import { App } from './App';
import { createDevice } from './src/device';
import { createRuntime } from './src/sync/runtime';

const device = createDevice();
const runtime = createRuntime(device);

device.backgroundLocation.defineTask(runtime.recordFix);

registerRootComponent(() => <App device={device} runtime={runtime} />);
