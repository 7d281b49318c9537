import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { NativeMapView } from './native/NativeMapView';
import { App } from './src/App';

// On Android, react-native-maps crashes without a Google Maps key.
const isMapAvailable = Platform.OS === 'ios' || Boolean(process.env.EXPO_PUBLIC_ANDROID_MAP_KEY);

function PhoneApp() {
  return (
    <App
      serverUrl={process.env.EXPO_PUBLIC_API_URL}
      MapView={isMapAvailable ? NativeMapView : null}
    />
  );
}

registerRootComponent(PhoneApp);
