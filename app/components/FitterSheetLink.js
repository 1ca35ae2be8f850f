import { useNavigation } from '@react-navigation/native';
import { useSaveConfigurationMutation } from '../api/configurations.js';
import { showError } from '../stores/feedbackStore.js';
import { InlineAction } from './InlineAction.js';
import { Spinner } from './Spinner.js';

/** Opens the fitter's sheet at the API path `path`. Without one, it first saves `line` as a configuration. */
export function FitterSheetLink({ line, path }) {
  const navigation = useNavigation();
  const mutation = useSaveConfigurationMutation();
  const openSheet = (url) => navigation.navigate('Document', { title: 'Fitter’s sheet', url });
  const saveAndOpenSheet = () =>
    mutation.mutate(
      { productId: line.productId, selections: line.selections },
      {
        onSuccess: ({ shareCode }) => openSheet(`/configurations/${shareCode}/fitter-sheet`),
        onError: (error) => showError('We couldn’t make the sheet', error),
      },
    );
  return (
    <InlineAction
      icon="document-text-outline"
      label="Fitter’s sheet (PDF)"
      disabled={mutation.isPending}
      onPress={path ? () => openSheet(path) : saveAndOpenSheet}
    >
      {mutation.isPending && <Spinner />}
    </InlineAction>
  );
}
