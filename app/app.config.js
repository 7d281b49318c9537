/** Extends app.json with the settings that come from the environment. */
export default function buildAppConfig({ config }) {
  if (!process.env.EXPO_PUBLIC_API_URL) {
    throw new Error('EXPO_PUBLIC_API_URL is required: set it to the address of the server');
  }
  const mapOptions = { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_ANDROID_MAP_KEY };
  return { ...config, plugins: [...config.plugins, ['react-native-maps', mapOptions]] };
}
