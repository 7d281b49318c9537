import { App } from '@milepost/app/src/App';
import { ListMap } from '@milepost/test/standIns/ListMap';
import { registerRootComponent } from 'expo';
import { createBrowserFilePart } from './createBrowserFilePart';
import { DrawnMap } from './DrawnMap';

const MAP_VIEWS = { drawn: DrawnMap, list: ListMap, none: null };

// A browser test defines this global before the bundle loads.
const { serverUrl, mapType } = globalThis.milepostTestConfig ?? {
  serverUrl: process.env.EXPO_PUBLIC_API_URL,
  mapType: 'drawn',
};

function DevelopmentApp() {
  return (
    <App
      serverUrl={serverUrl}
      MapView={MAP_VIEWS[mapType]}
      createFilePart={createBrowserFilePart}
    />
  );
}

registerRootComponent(DevelopmentApp);
