import { registerRootComponent } from 'expo';
import { App } from '../App';
import { createRuntime } from '../src/sync/runtime';
import { createPreviewDevice } from './preview/device';

// End-to-end tests set the global, so that one exported preview serves any server.
const apiUrl = globalThis.HAULBOOK_API_URL ?? process.env.EXPO_PUBLIC_API_URL;
const device = createPreviewDevice({ apiUrl });
const runtime = createRuntime(device);

device.backgroundLocation.defineTask(runtime.recordFix);

registerRootComponent(() => <App device={device} runtime={runtime} />);
