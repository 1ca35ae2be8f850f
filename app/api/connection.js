/** Sets the query library's online state: the device has a network, and the API responds on it. */
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';

const PROBE_TIMEOUT_MS = 8000;
const MIN_PROBE_INTERVAL_MS = 250;
const MAX_PROBE_INTERVAL_MS = 5000;

let healthUrl;
let hasNetwork = true;
let pendingProbe = null;
let nextProbeTimeout;

/** An error in the API's format counts as a response. A Wi-Fi sign-in page or a gateway's error page does not. */
async function checkReachability() {
  const response = await axios
    .get(healthUrl, { timeout: PROBE_TIMEOUT_MS, validateStatus: null })
    .catch(() => null);
  return response?.data?.status === 'ok' || Boolean(response?.data?.error?.code);
}

/** Probes now, and with exponential backoff from `intervalMs` for as long as the API is unreachable. */
function startProbe(intervalMs) {
  clearTimeout(nextProbeTimeout);
  const probe = checkReachability().then((isReachable) => {
    // A change of network makes the result obsolete.
    if (pendingProbe !== probe) return;
    pendingProbe = null;
    onlineManager.setOnline(isReachable);
    if (isReachable) return;
    nextProbeTimeout = setTimeout(
      () => startProbe(Math.min(2 * intervalMs, MAX_PROBE_INTERVAL_MS)),
      intervalMs,
    );
  });
  pendingProbe = probe;
}

/** Call after a request got no response. Resolves once the online state is up to date. */
export async function verifyConnection() {
  if (hasNetwork && !pendingProbe) startProbe(MIN_PROBE_INTERVAL_MS);
  await pendingProbe;
}

/** A network is reported before it can carry requests, so only a successful probe ends the offline state. */
function handleNetworkChange({ isConnected }) {
  hasNetwork = isConnected !== false;
  if (!hasNetwork) onlineManager.setOnline(false);
  if (onlineManager.isOnline()) return;
  clearTimeout(nextProbeTimeout);
  pendingProbe = null;
  verifyConnection();
}

export function startConnectionMonitor(apiUrl) {
  healthUrl = `${apiUrl}/health`;
  // By default the library polls a Google address to test reachability.
  NetInfo.configure({ reachabilityUrl: healthUrl, reachabilityShouldRun: () => false });
  onlineManager.setEventListener(() => NetInfo.addEventListener(handleNetworkChange));
}
