const DIALOG_STYLE = `box-sizing: border-box; width: min(420px, 100vw - 24px); max-width: none; margin-bottom: 12px; padding: 20px;
  border: 0; border-radius: 20px; box-shadow: 0 0 0 100vmax #0006; font: 15px/1.4 system-ui; overflow-wrap: anywhere`;
const BUTTON_STYLE =
  'width: 100%; height: 48px; margin-top: 8px; border: 0; border-radius: 12px; font: 600 16px system-ui';

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

/** Imitates a sheet of the operating system. Resolves to the label of the pressed button, or '' after Escape. */
export function showSystemDialog({ title, message, buttonLabels }) {
  const dialog = createElement('dialog', { ariaLabel: title, style: DIALOG_STYLE });
  const buttons = buttonLabels.map((label, index) =>
    createElement('button', {
      textContent: label,
      style: `${BUTTON_STYLE}; ${index === 0 ? 'background: #000; color: #fff' : 'background: #eee; color: #000'}`,
      onclick: () => dialog.close(label),
    }),
  );
  dialog.append(
    createElement('h2', { textContent: title, style: 'margin: 0' }),
    createElement('p', { textContent: message }),
    ...buttons,
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}
