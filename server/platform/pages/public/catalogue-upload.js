/* global document, DOMParser, location */

const POLL_INTERVAL_MS = 500;
const PROGRESS_SELECTOR = '#upload-progress';

/** Updates the progress in place, and reloads the page once the upload has its result. */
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

/** Refuses an oversized file before it is sent. */
function checkFileSize({ target: input }) {
  const [{ name = '', size } = {}] = input.files;
  const limitBytes = JSON.parse(input.dataset.byteLimits)[name.slice(name.lastIndexOf('.')).toLowerCase()];
  input.setCustomValidity(
    size > limitBytes ? `This file is too large. The limit is ${limitBytes / 2 ** 20} MB.` : '',
  );
  input.reportValidity();
}

if (document.querySelector(PROGRESS_SELECTOR)) scheduleUpdate();
document.querySelector('[data-byte-limits]')?.addEventListener('change', checkFileSize);
