import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { api } from '../api/client.js';

/** The password leaves the mutation cache with its sheet. */
export function useReauthenticateMutation() {
  return useMutation({ mutationFn: (password) => api.post('/me/reauthenticate', { password }), gcTime: 0 });
}

/**
 * Returns `sendAuthenticated(sendRequest)`, which repeats a request that needs the password once it has been given.
 * Meanwhile `passwordRequest` is `{ message, respond(isAuthenticated) }`.
 */
export function usePasswordRequest() {
  const [passwordRequest, setPasswordRequest] = useState(null);
  // A purchase outlives its screen when the session expires, and must not wait for a sheet that is gone.
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      passwordRequest?.respond(false);
    };
  }, [passwordRequest]);

  const requestPassword = ({ message }) =>
    isMountedRef.current &&
    new Promise((respond) => setPasswordRequest({ message, respond })).finally(() =>
      setPasswordRequest(null),
    );

  async function sendAuthenticated(sendRequest) {
    try {
      return await sendRequest();
    } catch (error) {
      if (error.code !== 'reauthentication_required' || !(await requestPassword(error))) throw error;
      return sendRequest();
    }
  }
  return { passwordRequest, sendAuthenticated };
}
