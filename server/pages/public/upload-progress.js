/** Updates the progress of a catalogue upload in place, and reloads the page once the upload has its result. */
/* global document, DOMParser, location */
const POLL_INTERVAL_MS = 500;
const PROGRESS_SELECTOR = '#upload-progress';

async function updateProgress() {
  const response = await fetch(location.href);
  if (response.status >= 500) throw new Error(`the upload page responded with status ${response.status}`);
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  const progress = page.querySelector(PROGRESS_SELECTOR);
  if (!progress) return location.reload();
  document.querySelector(PROGRESS_SELECTOR).replaceWith(progress);
  scheduleUpdate();
}

function scheduleUpdate() {
  setTimeout(() => updateProgress().catch(scheduleUpdate), POLL_INTERVAL_MS);
}

scheduleUpdate();
