import { pipeline } from 'node:stream/promises';
import { formatVatRate, INVOICE_KIND_LABELS } from '@hobandhatch/domain/orders/invoices.js';
import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { formatDecimalPounds } from '@hobandhatch/domain/platform/money.js';
import { toUkTime } from '@hobandhatch/domain/platform/ukTime.js';
import { stringify } from 'csv-stringify';
import { listIssuedInvoices } from './queries.js';

const BATCH_SIZE = 500;

const CSV_OPTIONS = {
  // Excel reads a file without a byte order mark as Windows-1252.
  bom: true,
  header: true,
  record_delimiter: 'windows',
  quoted_string: true,
  escape_formulas: true,
  cast: { number: (pence) => `${pence < 0 ? '-' : ''}${formatDecimalPounds(Math.abs(pence))}` },
  columns: {
    type: 'Type',
    number: 'Number',
    date: 'Date',
    invoiceNumber: 'Invoice',
    orderNumber: 'Order',
    customer: 'Customer',
    poNumber: 'PO number',
    customerReference: 'Customer reference',
    paymentMethod: 'Payment method',
    vatRate: 'VAT rate',
    netPence: 'Net',
    vatPence: 'VAT',
    grossPence: 'Gross',
  },
};

// A spreadsheet would read "007", "1/2", "12E3" and "Mar 27" as numbers or dates, and round a long integer.
const NUMBER_OR_DATE_PATTERN =
  /^(?=.*\d)(?:[\d\s/.,:%£()+e-]|(?:jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec))+$/i;
const EXACT_INTEGER_PATTERN = /^[1-9]\d{0,10}$/;

/** Puts an apostrophe before a customer's text that a spreadsheet would otherwise convert. */
function markAsText(text) {
  return text && NUMBER_OR_DATE_PATTERN.test(text) && !EXACT_INTEGER_PATTERN.test(text) ? `'${text}` : text;
}

function listRecords(invoice) {
  const sign = invoice.kind === 'invoice' ? 1 : -1;
  const documentFields = {
    ...invoice,
    type: INVOICE_KIND_LABELS[invoice.kind],
    customer: markAsText(invoice.buyerName),
    poNumber: markAsText(invoice.poNumber),
    customerReference: markAsText(invoice.customerReference),
    paymentMethod: PAYMENT_METHODS[invoice.paymentMethod].label,
  };
  return invoice.vatBreakdown.map(({ vatRate, netPence, vatPence }) => ({
    ...documentFields,
    vatRate: formatVatRate(vatRate),
    netPence: sign * netPence,
    vatPence: sign * vatPence,
    grossPence: sign * (netPence + vatPence),
  }));
}

/** Each batch is its own query, so a slow download holds no database connection. */
async function* readRecords(database, { firstDate, lastDate }) {
  const range = {
    start: toUkTime(firstDate).toJSDate(),
    end: toUkTime(lastDate).plus({ days: 1 }).toJSDate(),
  };
  let invoices = [];
  do {
    invoices = await listIssuedInvoices(database, {
      ...range,
      cursor: invoices.at(-1)?.id,
      limit: BATCH_SIZE,
    });
    yield* invoices.flatMap(listRecords);
  } while (invoices.length === BATCH_SIZE);
}

/**
 * Writes a row to the stream `output` for each VAT rate of each invoice and credit note in `dateRange`, a
 * `{ firstDate, lastDate }` of inclusive UK dates. A credit note's amounts are negative.
 */
export function writeInvoiceCsv(database, dateRange, output) {
  return pipeline(readRecords(database, dateRange), stringify(CSV_OPTIONS), output);
}
