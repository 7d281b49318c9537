import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useSelector } from 'react-redux';
import { COLORS, IS_DARK_THEME } from '../constants/theme';
import { AddRoleScreen } from '../screens/account/AddRoleScreen';
import { selectEdition } from '../store/preferencesSlice';
import { selectUser } from '../store/sessionSlice';
import { AuthNavigator } from './AuthNavigator';
import { CustomerNavigator } from './CustomerNavigator';
import { MerchantNavigator } from './MerchantNavigator';
import { Stack, STACK_SCREEN_OPTIONS } from './stack';

const baseTheme = IS_DARK_THEME ? DarkTheme : DefaultTheme;
const NAVIGATION_THEME = { ...baseTheme, colors: { ...baseTheme.colors, background: COLORS.page } };

function AddRoleNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="AddRole" component={AddRoleScreen} />
    </Stack.Navigator>
  );
}

const NAVIGATORS = {
  auth: AuthNavigator,
  addRole: AddRoleNavigator,
  customer: CustomerNavigator,
  merchant: MerchantNavigator,
};

function selectNavigatorName(state) {
  const user = selectUser(state);
  const edition = selectEdition(state);
  if (!user) return 'auth';
  return user.roles.includes(edition) ? edition : 'addRole';
}

export function Navigation() {
  const navigatorName = useSelector(selectNavigatorName);
  const Navigator = NAVIGATORS[navigatorName];
  return (
    // The key discards the navigation state of the previous edition.
    <NavigationContainer
      key={navigatorName}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={SplashScreen.hide}
    >
      <Navigator />
    </NavigationContainer>
  );
}
