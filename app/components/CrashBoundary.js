import { ErrorBoundary } from 'react-error-boundary';
import { reportError } from '../api/errorReports.js';
import { useServices } from '../services/useServices.js';
import { EmptyState } from './EmptyState.js';

function CrashFallback({ resetErrorBoundary }) {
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

/** Reports a failed render of its children and offers a retry. `wrapFallback(element)` may frame that offer. */
export function CrashBoundary({ wrapFallback = (element) => element, ...props }) {
  const { appRelease } = useServices();
  return (
    <ErrorBoundary
      {...props}
      onError={(error) => reportError(error, { appRelease })}
      fallbackRender={(fallbackProps) => wrapFallback(<CrashFallback {...fallbackProps} />)}
    />
  );
}
