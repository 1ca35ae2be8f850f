import { useNavigation } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { queryClient } from '../api/queryClient.js';
import { CrashFallback } from '../components/CrashFallback.js';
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
    <ErrorBoundary
      // Cached data may be the cause of the failure.
      onReset={() => queryClient.resetQueries()}
      fallbackRender={(props) => (
        <Screen title="Hob & Hatch" isTab={isTab}>
          <CrashFallback {...props} />
        </Screen>
      )}
    >
      {requiresSignIn ? <SignInGate>{children}</SignInGate> : children}
    </ErrorBoundary>
  );
}
