import { registerRootComponent } from 'expo';
import { useEffect } from 'react';
import { App } from './App';
import { createDevice } from './src/device';
import { createRootMountHandler } from './src/device/activityReload';
import { createRuntime } from './src/sync/runtime';

const device = createDevice();
const runtime = createRuntime(device);
const handleRootMount = createRootMountHandler();

device.backgroundLocation.defineTask(runtime.recordFix);

function Root() {
  useEffect(() => {
    handleRootMount().catch(console.warn);
  }, []);
  return <App device={device} runtime={runtime} />;
}

registerRootComponent(Root);
