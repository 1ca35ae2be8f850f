import { createPersistedStore } from './createPersistedStore.js';

/** A fatal error ends the app before a request can finish, so each report is stored until it has been sent. */
export const useErrorReportStore = createPersistedStore({
  name: 'errorReports',
  initialState: { reports: [] },
  isValid: ({ reports }) => Array.isArray(reports),
});
