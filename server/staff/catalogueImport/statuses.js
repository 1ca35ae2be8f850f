import { html } from 'htm/preact';
import { Pill } from '../components/content.js';

const STATUSES = {
  checking: { label: 'Checking', eventLabel: 'Uploaded', tone: 'info' },
  ready: { label: 'Ready to import', eventLabel: 'Checked', tone: 'warning' },
  applying: { label: 'Importing', eventLabel: 'Import started', tone: 'info' },
  applied: { label: 'Imported', tone: 'success' },
  refused: { label: 'Needs correcting', tone: 'danger' },
  failed: { label: 'Stopped', tone: 'danger' },
  discarded: { label: 'Discarded', tone: 'secondary' },
};

export function getEventLabel(status) {
  return STATUSES[status].eventLabel ?? STATUSES[status].label;
}

export function UploadStatus({ status }) {
  return html`<${Pill} tone=${STATUSES[status].tone}>${STATUSES[status].label}<//>`;
}
