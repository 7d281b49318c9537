import { AboutScreen } from '../screens/account/AboutScreen';
import { ChangePasswordScreen } from '../screens/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { Stack } from './stack';

/** The screens that both editions have. */
export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </Stack.Group>
);
