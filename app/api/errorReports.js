import { redactErrorMessage, redactErrorStack } from '@hobandhatch/domain/platform/appErrors.js';
import { onlineManager } from '@tanstack/react-query';
import { navigationRef } from '../services/rootNavigation.js';
import { useErrorReportStore } from '../stores/errorReportStore.js';
import { api } from './client.js';

const MAX_REPORTS = 10;

const reportedMessages = new Set();
let lastFlush = Promise.resolve();

async function sendStoredReports() {
  for (const report of useErrorReportStore.getState().reports) {
    try {
      await api.post('/app-errors', report, { token: null });
    } catch (error) {
      if (!error.isRefusal) return;
    }
    useErrorReportStore.setState(({ reports }) => ({ reports: reports.filter((other) => other !== report) }));
  }
}

function flushReports() {
  lastFlush = lastFlush.then(sendStoredReports);
}

/** Reports up to MAX_REPORTS distinct errors per launch, without the session. Resolves once the report is stored. */
export async function reportError(
  error,
  { appRelease: { platform, version, buildNumber }, isFatal = false },
) {
  const message = redactErrorMessage(String(error));
  if (reportedMessages.has(message) || reportedMessages.size >= MAX_REPORTS) return;
  reportedMessages.add(message);
  const screen = navigationRef.isReady() ? navigationRef.getCurrentRoute().name : null;
  const stack = redactErrorStack(error?.stack ?? '');
  const report = { platform, version, buildNumber, screen, message, stack, isFatal };
  await useErrorReportStore.setState(({ reports }) => ({
    reports: [...reports, report].slice(-MAX_REPORTS),
  }));
  if (!isFatal) flushReports();
}

/** Call after the stores are hydrated. Sends the stored reports now and on each reconnection. */
export function startErrorReporting({ appRelease, observeUncaughtErrors }) {
  observeUncaughtErrors((error, { isFatal }) => reportError(error, { appRelease, isFatal }));
  flushReports();
  onlineManager.subscribe((isOnline) => isOnline && flushReports());
}
