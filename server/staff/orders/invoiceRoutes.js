import { toUkTime } from '@hobandhatch/domain/platform/ukTime.js';
import { html } from 'htm/preact';
import { z } from 'zod';
import { sendInvoicePdf } from '../../orders/invoices/invoicePdf.js';
import { findInvoice } from '../../orders/invoices/queries.js';
import { writeInvoiceCsv } from '../../orders/invoices/writeInvoiceCsv.js';
import { requireFound } from '../../platform/http/ApiError.js';
import { Card, Columns } from '../components/content.js';
import { Field, Form } from '../components/forms.js';
import { dateSchema } from '../http/schemas.js';

const MAX_EXPORT_MONTHS = 24;

function validateDateRange({ firstDate, lastDate }) {
  if (lastDate < firstDate) return 'The last day must not be before the first.';
  if (toUkTime(lastDate) >= toUkTime(firstDate).plus({ months: MAX_EXPORT_MONTHS })) {
    return `Download up to ${MAX_EXPORT_MONTHS} months at a time.`;
  }
}

const dateRangeSchema = z
  .object({ firstDate: dateSchema, lastDate: dateSchema })
  .superRefine((range, context) => {
    const message = validateDateRange(range);
    if (message) context.addIssue({ code: 'custom', path: ['lastDate'], message });
  });

const exportPage = {
  method: 'get',
  path: '/orders/invoices',
  handle({ clock }) {
    const lastMonth = toUkTime(clock.now()).minus({ months: 1 });
    const [firstDate, lastDate] = [lastMonth.startOf('month'), lastMonth.endOf('month')].map((day) =>
      day.toISODate(),
    );
    return {
      title: 'Download invoices',
      content: html`<${Columns}>
        <${Card}>
          <p>
            A CSV file with one row for each VAT rate of each invoice and credit note. Credit notes are
            negative, so each column adds up to the period’s total.
          </p>
          <${Form} action="/staff/orders/invoices" submitLabel="Download CSV">
            <${Field} name="firstDate" type="date" label="First day" value=${firstDate} required />
            <${Field} name="lastDate" type="date" label="Last day" value=${lastDate} required />
          <//>
        <//>
      <//>`,
    };
  },
};

const exportRoute = {
  method: 'post',
  path: exportPage.path,
  page: exportPage,
  body: dateRangeSchema,
  async handle({ pool }, { body, response }) {
    response.attachment(`invoices-${body.firstDate}-to-${body.lastDate}.csv`);
    await writeInvoiceCsv(pool, body, response);
  },
};

const pdfRoute = {
  method: 'get',
  path: '/invoices/:id/pdf',
  handle: async ({ pool }, { params, response }) =>
    sendInvoicePdf(response, requireFound(await findInvoice(pool, params.id), params)),
};

export const staffInvoiceRoutes = [exportPage, exportRoute, pdfRoute];
