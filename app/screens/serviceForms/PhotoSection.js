import { MAX_FORM_PHOTOS } from '@hobandhatch/domain/sales/serviceForms.js';
import { useEffect } from 'react';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Row } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { showError } from '../../stores/feedbackStore.js';
import { createStyles } from '../../theme/theme.js';
import { recoverDraftPhotos } from './draftPhotos.js';
import { choosePhotos, takePhoto } from './photoFiles.js';
import { PhotoRow } from './PhotoRow.js';

const PHOTO_SOURCES = [
  {
    label: 'Take a photo',
    icon: 'camera-outline',
    openPicker: takePhoto,
    failureMessage: 'We couldn’t use the camera. Choose a photo you have already taken.',
  },
  { label: 'Choose photos', icon: 'images-outline', openPicker: choosePhotos },
];

function showPickerFailure(message = 'We couldn’t open that. Try another photo.') {
  showError('No photo was added', { message });
}

/** The `photos` of the draft `draftId`. `pickPhotos(openPicker)` adds to them. */
export function PhotoSection({ draftId, photos, hint, pickPhotos }) {
  const styles = useStyles();
  useEffect(() => {
    recoverDraftPhotos(draftId).catch(() => showPickerFailure());
  }, [draftId]);
  return (
    <Card title="Photos" action={<Text color="secondary">{`${photos.length} of ${MAX_FORM_PHOTOS}`}</Text>}>
      <Text color="secondary">{`Optional, but they speed things up. ${hint}`}</Text>
      {photos.map((photo, index) => (
        <PhotoRow key={photo.id} draftId={draftId} photo={photo} position={index + 1} />
      ))}
      {photos.length < MAX_FORM_PHOTOS && (
        <Row gap="sm" isWrapping>
          {PHOTO_SOURCES.map(({ label, icon, openPicker, failureMessage }) => (
            <Button
              key={label}
              label={label}
              icon={icon}
              variant="tinted"
              isCompact
              onPress={() => pickPhotos(openPicker).catch(() => showPickerFailure(failureMessage))}
              style={styles.sourceButton}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyles(() => ({ sourceButton: { flexGrow: 1 } }));
