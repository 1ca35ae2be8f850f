import { useState } from 'react';
import { useDocumentQuery } from '../../api/documents.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconButton } from '../../components/IconButton.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { useServices } from '../../services/useServices.js';
import { showError } from '../../stores/feedbackStore.js';
import { createStyles } from '../../theme/theme.js';

export function DocumentScreen({ route }) {
  const { title = 'Document', url = '/' } = route.params ?? {};
  const styles = useStyles();
  const { pdf } = useServices();
  const query = useDocumentQuery({ url, title });
  const [isUnreadable, setIsUnreadable] = useState(false);
  const shareDocument = () =>
    pdf.shareFile({ ...query.data, title }).catch((error) => showError("Couldn't share this", error));
  const unavailableState = (
    <EmptyState
      icon="document-outline"
      tone="danger"
      title="This document can't be shown"
      message="Contact us from Help and we'll send you a copy."
    />
  );

  return (
    <Screen
      title={title}
      isWide
      isScrollable={false}
      actions={
        query.data && <IconButton icon="share-outline" label="Share document" onPress={shareDocument} />
      }
    >
      <QueryState query={query} offlineTitle="Documents need a connection" notFound={unavailableState}>
        {({ fileUri }) =>
          isUnreadable ? (
            unavailableState
          ) : (
            <pdf.Viewer
              fileUri={fileUri}
              title={title}
              onError={() => setIsUnreadable(true)}
              style={styles.viewer}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.secondaryFill },
}));
