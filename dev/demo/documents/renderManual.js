import { renderDocument, writeHeading, writeTable } from './pageLayout.js';

const COLOR = '#5B12A8';

/** Returns the PDF manual of `guide`, the contents of a file in guides/. */
export function renderManual({ title, sections, faults }) {
  return renderDocument({ masthead: 'Hob & Hatch', kind: 'User manual', title, color: COLOR }, (document) => {
    for (const [heading, steps] of Object.entries(sections)) {
      writeHeading(document, heading, COLOR);
      writeTable(
        document,
        steps.map((step, index) => [`${index + 1}`, step]),
        24,
      );
    }
    writeHeading(document, 'If something goes wrong', COLOR);
    writeTable(document, Object.entries(faults), 170);
  });
}
