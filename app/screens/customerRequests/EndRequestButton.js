import { Button } from '../../components/Button.js';
import { showError, showPrompt } from '../../stores/feedbackStore.js';

/** Runs `mutation`, which declines or withdraws a request, once the customer confirms `prompt`. */
export function EndRequestButton({ mutation, prompt, ...buttonProps }) {
  const endRequest = async () => {
    if (!(await showPrompt({ icon: 'close', tone: 'danger', cancelLabel: 'Keep it', ...prompt }))) return;
    await mutation.mutateAsync().catch((error) => showError('That didn’t work', error));
  };
  return <Button {...buttonProps} isBusy={mutation.isPending} requiresConnection onPress={endRequest} />;
}
