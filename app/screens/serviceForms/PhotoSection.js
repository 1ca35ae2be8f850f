import { MAX_FORM_PHOTOS } from '@hobandhatch/domain/serviceForms.js';
import { View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { Row, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { showError } from '../../stores/feedbackStore.js';
import { createStyles } from '../../theme/theme.js';
import { addDraftPhotos, removeDraftPhoto, uploadDraftPhoto, usePhotoUploadStore } from './draftPhotos.js';
import { choosePhotos, takePhoto } from './photoFiles.js';
import { PhotoThumbnail } from './PhotoThumbnail.js';

function UploadProgress({ label, progress }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <>
      <Text variant="caption" color="secondary">{`Uploading ${percent}%`}</Text>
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

function PhotoRow({ orderId, photo, position }) {
  const { progress, errorMessage = 'Not uploaded yet.' } =
    usePhotoUploadStore((uploads) => uploads[photo.id]) ?? {};
  const isUploading = progress !== undefined;
  const hasFailed = !photo.key && !isUploading;
  return (
    <Row>
      <PhotoThumbnail photoKey={photo.key} uri={photo.uri} size={56} />
      <Stack gap="xxs" isFlexible>
        <Text variant="bodyStrong">{`Photo ${position}`}</Text>
        {isUploading ? (
          <UploadProgress label={`Uploading photo ${position}`} progress={progress} />
        ) : (
          <Text aria-live="polite" variant="caption" color={hasFailed ? 'danger' : 'success'}>
            {hasFailed ? errorMessage : 'Uploaded'}
          </Text>
        )}
      </Stack>
      <Row gap="xxs">
        {hasFailed && (
          <IconButton
            icon="refresh"
            label={`Retry photo ${position}`}
            color="primary"
            onPress={() => uploadDraftPhoto(orderId, photo)}
          />
        )}
        <IconButton
          isPlain
          icon="trash-outline"
          label={`Remove photo ${position}`}
          color="secondary"
          onPress={() => removeDraftPhoto(orderId, photo.id)}
        />
      </Row>
    </Row>
  );
}

/** The `photos` of the draft for `orderId`, each with its upload state. */
export function PhotoSection({ orderId, photos, hint }) {
  const styles = useStyles();
  const remainingCount = MAX_FORM_PHOTOS - photos.length;
  const renderSourceButton = (label, icon, getUris) => {
    const addPhotos = () =>
      getUris(remainingCount).then(
        (uris) => addDraftPhotos(orderId, uris),
        () => showError('No photo was added', { message: 'We couldn’t open that. Try another photo.' }),
      );
    return (
      <Button
        label={label}
        icon={icon}
        variant="tinted"
        isCompact
        onPress={addPhotos}
        style={styles.sourceButton}
      />
    );
  };
  return (
    <Card title="Photos" action={<Text color="secondary">{`${photos.length} of ${MAX_FORM_PHOTOS}`}</Text>}>
      <Text color="secondary">{`Optional, but they speed things up. ${hint}`}</Text>
      {photos.map((photo, index) => (
        <PhotoRow key={photo.id} orderId={orderId} photo={photo} position={index + 1} />
      ))}
      {remainingCount > 0 && (
        <Row gap="sm" isWrapping>
          {renderSourceButton('Take a photo', 'camera-outline', takePhoto)}
          {renderSourceButton('Choose photos', 'images-outline', choosePhotos)}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.border },
  bar: { height: spacing.xs, backgroundColor: colors.primary },
  sourceButton: { flexGrow: 1 },
}));
