import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

export const Stack = createNativeStackNavigator();
export const Tabs = createBottomTabNavigator();

/** Every screen draws the kit's own Header. */
export const SCREEN_OPTIONS = { headerShown: false };
