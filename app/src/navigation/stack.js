import { createStackNavigator } from '@react-navigation/stack';

export const Stack = createStackNavigator();

// Each screen renders its own header. A bounded card height lets its lists scroll.
export const STACK_SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
