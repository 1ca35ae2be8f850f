import { calculateLineSaving, formatPence } from '@hobandhatch/domain/platform/money.js';
import { isOutsideVatArea } from '@hobandhatch/domain/platform/postcodes.js';
import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { describeStockDate, findPricingEvent, hasQuotePrices } from '@hobandhatch/domain/sales/quotes.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { sendPdf } from '../../platform/pdf/sendPdf.js';
import { getSettings } from '../../shop/settings/queries.js';

function addSavingCaption(line) {
  const { listUnitExVatPence, unitExVatPence } = line;
  if (!(listUnitExVatPence > unitExVatPence)) return line;
  const savingPence = calculateLineSaving(line, listUnitExVatPence);
  return {
    ...line,
    caption: `List price ${formatPence(listUnitExVatPence)} each. You save ${formatPence(savingPence)}.`,
  };
}

export async function sendQuotePdf(database, response, { quote, user }) {
  const { number, status, lines, totals, postcode, expiresAt, stockExpectedOn } = quote;
  if (!hasQuotePrices(quote)) throw new ApiError('quote_not_open', { status });
  const { seller } = await getSettings(database, ['seller']);
  const pricing = findPricingEvent(quote);
  await sendPdf(response, {
    title: 'Quote',
    number,
    seller,
    issuedAt: pricing.createdAt,
    details: { 'Quote date': formatDate(pricing.createdAt), 'Valid until': formatDate(expiresAt) },
    parties: [
      { heading: 'Prepared for', lines: [user.company, user.name, user.email].filter(Boolean) },
      { heading: 'Delivery postcode', lines: [postcode] },
    ],
    lines: lines.map(addSavingCaption),
    deliveryPence: totals.delivery,
    notes: [
      pricing.note,
      stockExpectedOn && describeStockDate(stockExpectedOn),
      isOutsideVatArea(postcode) &&
        'Zero-rated as an export. VAT applies if the goods are collected instead.',
      'Subject to stock when ordered. This is not a VAT invoice.',
    ].filter(Boolean),
  });
}
