import { useSelector } from 'react-redux';
import { RegisterScreen } from '../screens/account/RegisterScreen';
import { ResetPasswordScreen } from '../screens/account/ResetPasswordScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { WelcomeScreen } from '../screens/account/WelcomeScreen';
import { selectEdition } from '../store/preferencesSlice';
import { Stack, STACK_SCREEN_OPTIONS } from './stack';

export function AuthNavigator() {
  const edition = useSelector(selectEdition);
  return (
    <Stack.Navigator
      initialRouteName={edition ? 'SignIn' : 'Welcome'}
      screenOptions={STACK_SCREEN_OPTIONS}
    >
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
