import { View } from 'react-native';
import { IconButton } from '../../components/IconButton.js';
import { FieldError, LiveText } from '../../components/LiveText.js';
import { Row, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { createStyles } from '../../theme/theme.js';
import { enqueuePhotoUpload, removeDraftPhoto, usePhotoUploadStore } from './draftPhotos.js';
import { PhotoThumbnail } from './PhotoThumbnail.js';

function UploadProgress({ label, progress }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <>
      <Text variant="caption" color="secondary">
        {percent > 0 ? `Uploading ${percent}%` : 'Waiting to upload'}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </>
  );
}

export function PhotoRow({ draftId, photo, position }) {
  const { progress, errorMessage } = usePhotoUploadStore((uploads) => uploads[photo.id]) ?? {};
  const isUploading = progress !== undefined;
  const hasFailed = !photo.key && !isUploading;
  return (
    <Stack gap="xs">
      <Row>
        <PhotoThumbnail photoKey={photo.key} uri={photo.uri} size={56} />
        <Stack gap="xxs" isFlexible>
          <Text variant="bodyStrong">{`Photo ${position}`}</Text>
          {isUploading ? (
            <UploadProgress label={`Uploading photo ${position}`} progress={progress} />
          ) : (
            <LiveText variant="caption" color={hasFailed ? 'danger' : 'success'}>
              {hasFailed ? 'Not uploaded' : 'Uploaded'}
            </LiveText>
          )}
        </Stack>
        <Row gap="xxs">
          {hasFailed && (
            <IconButton
              icon="refresh"
              label={`Retry photo ${position}`}
              color="primary"
              onPress={() => enqueuePhotoUpload(draftId, photo)}
            />
          )}
          <IconButton
            isPlain
            icon="trash-outline"
            label={`Remove photo ${position}`}
            color="secondary"
            onPress={() => removeDraftPhoto(draftId, photo.id)}
          />
        </Row>
      </Row>
      <FieldError message={errorMessage} />
    </Stack>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.border },
  bar: { height: spacing.xs, backgroundColor: colors.primary },
}));
