import { useMutation } from '@tanstack/react-query';
import { useServices } from '../services/useServices.js';
import { startSession, updateSessionUser } from '../stores/sessionStore.js';
import { useAccountQuery } from './accountQueries.js';
import { api } from './client.js';
import { signOut } from './signOut.js';

export function useSignInMutation() {
  return useMutation({
    mutationFn: async (credentials) => startSession(await api.post('/auth/login', credentials)),
  });
}

export function useSignUpMutation() {
  return useMutation({
    mutationFn: async (account) => startSession(await api.post('/auth/register', account)),
  });
}

export function useSignOutMutation() {
  const { tokenStore } = useServices();
  return useMutation({ mutationFn: () => signOut(tokenStore) });
}

/** Refreshes the session's user, which staff or another device may have changed. */
export function useProfileQuery() {
  return useAccountQuery({
    queryKey: ['profile'],
    async queryFn({ signal }) {
      const user = await api.get('/me', { signal });
      updateSessionUser(user);
      return user;
    },
  });
}

export function useUpdateProfileMutation() {
  return useMutation({ mutationFn: (changes) => api.patch('/me', changes), onSuccess: updateSessionUser });
}

export function useChangePasswordMutation() {
  return useMutation({ mutationFn: (passwords) => api.post('/me/password', passwords) });
}

export function usePasswordResetMutation() {
  return useMutation({ mutationFn: ({ email }) => api.post('/auth/password-reset', { email }) });
}

export function useDeleteAccountMutation() {
  return useMutation({ mutationFn: ({ password }) => api.delete('/me', { data: { password } }) });
}
