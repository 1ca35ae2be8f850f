import { drawNotes } from '../../../../server/platform/pdf/sections.js';

export function drawDocument(pdf, { fault }) {
  if (fault === 'exit') process.exit(1);
  if (fault === 'exception') throw new Error('injected fault');
  drawNotes(pdf, [`Process ${process.pid}.`]);
}
