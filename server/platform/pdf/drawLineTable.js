import { formatVatRate, listChargedLines, sumGrossPence } from '@hobandhatch/domain/orders/invoices.js';
import { listLineDetails } from '@hobandhatch/domain/orders/orderLines.js';
import { calculateLineNet, calculateVatBreakdown, formatPence } from '@hobandhatch/domain/platform/money.js';
import { drawRow, drawRule, measureRow, reserveHeight } from './layout.js';

const DESCRIPTION_WIDTH = 255;
const NUMBER_COLUMN_WIDTHS = [34, 78, 48, 84];
const ROW_SPACING = 6;
// A taller description continues on the next page.
const MAX_UNBROKEN_ROW_HEIGHT = 200;

function buildRow(descriptionParagraphs, styleName, numbers) {
  return [
    { width: DESCRIPTION_WIDTH, paragraphs: descriptionParagraphs },
    ...numbers.map((text, index) => ({
      width: NUMBER_COLUMN_WIDTHS[index],
      align: 'right',
      paragraphs: [[styleName, text]],
    })),
  ];
}

function buildLineRow(line) {
  const { title, sku, qty, unitExVatPence, vatRate } = line;
  const description = [
    ['strong', title],
    ['caption', sku],
    ...listLineDetails(line).map((text) => ['caption', text]),
    ...(line.caption ? [['caption', line.caption]] : []),
  ];
  const numbers = [
    String(qty),
    formatPence(unitExVatPence),
    formatVatRate(vatRate),
    formatPence(calculateLineNet(line)),
  ];
  return buildRow(description, 'body', numbers);
}

function drawColumnHeadings(pdf) {
  drawRow(
    pdf,
    buildRow([['label', 'Description']], 'label', ['Qty', 'Unit price', 'VAT rate', 'Net amount']),
  );
  drawRule(pdf, ROW_SPACING);
}

function drawTotals(pdf, vatBreakdown, totalLabel) {
  const sumField = (field) => vatBreakdown.reduce((sum, rate) => sum + rate[field], 0);
  const amounts = [
    ['body', 'Total ex VAT', sumField('netPence')],
    ...vatBreakdown.map(({ vatRate, netPence, vatPence }) => [
      'body',
      `VAT at ${formatVatRate(vatRate)} on ${formatPence(netPence)}`,
      vatPence,
    ]),
    ...(vatBreakdown.length > 1 ? [['body', 'Total VAT', sumField('vatPence')]] : []),
    ['heading', totalLabel, sumGrossPence(vatBreakdown)],
  ];
  const rows = amounts.map(([styleName, label, pence]) => [
    { width: 200, align: 'right', paragraphs: [[styleName, label]] },
    { width: 110, align: 'right', paragraphs: [[styleName, formatPence(pence)]] },
  ]);
  reserveHeight(
    pdf,
    rows.reduce((height, row) => height + measureRow(pdf, row) + ROW_SPACING, 0),
  );
  for (const row of rows) {
    pdf.y += ROW_SPACING;
    drawRow(pdf, row);
  }
}

export function drawLineTable(pdf, content) {
  const { lines, deliveryPence, totalLabel = 'Total inc VAT' } = content;
  const vatBreakdown = content.vatBreakdown ?? calculateVatBreakdown(lines, deliveryPence);
  drawColumnHeadings(pdf);
  for (const line of listChargedLines({ lines, vatBreakdown })) {
    const row = buildLineRow(line);
    if (reserveHeight(pdf, Math.min(measureRow(pdf, row), MAX_UNBROKEN_ROW_HEIGHT))) drawColumnHeadings(pdf);
    drawRow(pdf, row);
    drawRule(pdf, ROW_SPACING);
  }
  drawTotals(pdf, vatBreakdown, totalLabel);
}
