import { html } from 'htm/preact';
import { computeVersion } from '../../../platform/http/versions.js';
import { CollapsedForm, Form } from '../../components/forms.js';

/** The form of the order action `name`, for the state that `view` shows. With `summary`, it is collapsed. */
export function OrderForm({ view: { order, state }, name, ...props }) {
  return html`<${props.summary ? CollapsedForm : Form}
    action="/staff/orders/${order.id}/${name}"
    version=${computeVersion(state)}
    ...${props}
  />`;
}
