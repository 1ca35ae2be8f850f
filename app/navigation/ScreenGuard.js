import { useNavigation } from '@react-navigation/native';
import { queryClient } from '../api/queryClient.js';
import { CrashBoundary } from '../components/CrashBoundary.js';
import { EmptyState } from '../components/EmptyState.js';
import { Screen } from '../components/Screen.js';
import { useUser } from '../stores/sessionStore.js';

function SignInGate({ children }) {
  const navigation = useNavigation();
  if (useUser()) return children;
  return (
    <Screen title="Your account">
      <EmptyState
        icon="lock-closed-outline"
        title="Sign in to continue"
        message="This part of the app belongs to your account."
        action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
      />
    </Screen>
  );
}

/** Wraps every screen: contains a failed render, and keeps guests out where `requiresSignIn` is set. */
export function ScreenGuard({ requiresSignIn, isTab, children }) {
  return (
    <CrashBoundary
      // Cached data may be the cause of the failure.
      onReset={() => queryClient.resetQueries()}
      wrapFallback={(fallback) => (
        <Screen title="Hob & Hatch" isTab={isTab}>
          {fallback}
        </Screen>
      )}
    >
      {requiresSignIn ? <SignInGate>{children}</SignInGate> : children}
    </CrashBoundary>
  );
}
