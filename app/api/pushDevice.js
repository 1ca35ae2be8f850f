import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../services/useServices.js';
import { useUser } from '../stores/sessionStore.js';
import { getAccountQueryKey, invalidateAccountQueries } from './accountQueries.js';
import { api } from './client.js';

const PUSH_DEVICE_KEY = ['pushDevice'];

/**
 * Keeps the server's copy of this device's token current while the account is opted in. It never prompts.
 * `data` is whether the device has permission.
 */
export function usePushRegistrationQuery() {
  const { pushService } = useServices();
  const user = useUser();
  return useQuery({
    queryKey: getAccountQueryKey(PUSH_DEVICE_KEY, user),
    enabled: Boolean(user?.pushOptIn),
    async queryFn() {
      const device = await pushService.register({ shouldPrompt: false });
      if (device) await api.put('/push-device', device);
      return Boolean(device);
    },
  });
}

/** Shows the system's permission prompt. Takes an optional `{ shouldOpenSettings }`. */
export function usePushPermissionMutation() {
  const { pushService } = useServices();
  return useMutation({
    mutationFn: (options) => pushService.register({ ...options, shouldPrompt: true }),
    onSuccess: () => invalidateAccountQueries(PUSH_DEVICE_KEY),
  });
}
