import { EmptyState } from './EmptyState.js';

/** The fallback of react-error-boundary, so that a failed render never leaves a blank screen. */
export function CrashFallback({ resetErrorBoundary }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="Something went wrong"
      message="We couldn't show this screen."
      action={{ label: 'Try again', onPress: resetErrorBoundary }}
    />
  );
}
