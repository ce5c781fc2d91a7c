import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { OverlayProvider } from '../components/ui';
import { AccountProvider, useUser } from '../context/AccountContext';
import { useAuth } from '../context/AuthContext';
import { useTheme } from '../context/ThemeContext';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { FirstPasswordScreen } from '../screens/auth/FirstPasswordScreen';
import { AuthNavigator } from './AuthNavigator';
import { DriverNavigator } from './DriverNavigator';
import { ManagerNavigator } from './ManagerNavigator';

/** Chooses the flow by sign-in state and role. A change of either starts from a clean history. */
export function RootNavigator() {
  const { user, account } = useAuth();
  if (!user) {
    return (
      <NavigationShell>
        <AuthNavigator />
      </NavigationShell>
    );
  }
  if (user.mustChangePassword) {
    return (
      <NavigationShell key="first-password">
        <FirstPasswordScreen />
      </NavigationShell>
    );
  }
  return (
    <AccountProvider key={`${user.id}/${user.role}`} user={user} account={account}>
      <NavigationShell>
        <RoleNavigator />
      </NavigationShell>
    </AccountProvider>
  );
}

function RoleNavigator() {
  const { role } = useUser();
  useLiveUpdates();
  return role === 'driver' ? <DriverNavigator /> : <ManagerNavigator />;
}

function NavigationShell({ children }) {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  return (
    <NavigationContainer theme={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <OverlayProvider>{children}</OverlayProvider>
    </NavigationContainer>
  );
}
