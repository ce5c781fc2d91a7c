import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from '../hooks/useStore';

const RuntimeContext = createContext(null);

export function AuthProvider({ runtime, children }) {
  const [startError, setStartError] = useState(null);

  useEffect(() => {
    runtime.start().catch(setStartError);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      runtime.syncNow();
      runtime.reloadUser();
    });
    return () => subscription.remove();
  }, [runtime]);

  // Unreadable storage goes to the error boundary: showing sign-in would hide the user's records.
  if (startError) throw startError;
  return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}

export function useRuntime() {
  return useContext(RuntimeContext);
}

export function useAuth() {
  const runtime = useRuntime();
  const { isRestoring, user, account, signOutCode, oneTimePassword } = useStore(runtime);
  return {
    isRestoring,
    user,
    account,
    signOutCode,
    oneTimePassword,
    changePassword: runtime.changePassword,
    resetPassword: runtime.resetPassword,
    signIn: runtime.signIn,
    signOut: runtime.signOut,
  };
}
