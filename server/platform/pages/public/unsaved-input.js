/* global document, window */
/** Asks before a staff page is left while one of its forms holds input that has not been saved. */

const unsavedForms = new Set(document.querySelectorAll('form[data-refused]'));
let submittedForm;

document.addEventListener('input', ({ target }) => {
  const form = target.closest('form[method=post]');
  if (form) unsavedForms.add(form);
});

document.addEventListener('submit', ({ target }) => (submittedForm = target));

window.addEventListener('beforeunload', (event) => {
  if ([...unsavedForms].some((form) => form !== submittedForm)) event.preventDefault();
  submittedForm = undefined;
});
