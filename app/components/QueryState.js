import { View } from 'react-native';
import { createStyles } from '../theme/theme.js';
import { EmptyState } from './EmptyState.js';
import { Screen } from './Screen.js';
import { Spinner } from './Spinner.js';

function QueryFallback({ query, offlineTitle = 'This needs a connection', notFound }) {
  const styles = useStyles();
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="secondary"
        title={offlineTitle}
        message="It will load as soon as you're back online."
      />
    );
  }
  if (!query.isError || query.isFetching) {
    return (
      <View style={styles.loading}>
        <Spinner size="large" />
      </View>
    );
  }
  if (notFound && query.error.status === 404) return notFound;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="That didn't load"
      message={query.error.message}
      action={{ label: 'Try again', onPress: () => query.refetch() }}
    />
  );
}

/**
 * Renders `children(data)` once `query` has data, and its loading, offline or error state until then.
 * `offlineTitle` and `notFound`, an element for a 404, are optional.
 */
export function QueryState({ children, ...props }) {
  return props.query.data === undefined ? <QueryFallback {...props} /> : children(props.query.data);
}

/** Like QueryState, where `children(data)` renders a whole Screen. The other states get a Screen with `title`. */
export function QueryScreen({ title, children, ...props }) {
  if (props.query.data !== undefined) return children(props.query.data);
  return (
    <Screen title={title}>
      <QueryFallback {...props} />
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  loading: { flexGrow: 1, minHeight: 120, alignItems: 'center', justifyContent: 'center' },
}));
