import { accountRules, addressRules } from '@hobandhatch/domain/platform/fieldRules.js';
import { parsePostcode, parsePostcodeRange } from '@hobandhatch/domain/platform/postcodes.js';
import { LEASE_TERMS_MONTHS } from '@hobandhatch/domain/sales/leases.js';
import { WAREHOUSE_ID } from '@hobandhatch/domain/shop/depots.js';
import { z } from 'zod';
import {
  codeSchema,
  createItemListSchema,
  createTextSchema,
  nameSchema,
  paragraphSchema,
} from '../../platform/dataFiles/schemas.js';

const VAT_NUMBER_PATTERN = /^(GB|XI)?(\d{9}|\d{12})$/i;

const linesSchema = z.array(nameSchema).min(1).max(14);
const penceSchema = z.int().min(0).max(100_000_000);

const contactSchema = z.strictObject({
  phone: nameSchema.refine((text) => !addressRules.phone(text), 'must be a phone number with its area code'),
  email: nameSchema.refine((text) => !accountRules.email(text), 'must be an email address'),
  addressLines: linesSchema,
  openingHours: linesSchema,
});

const sellerSchema = z.strictObject({
  name: nameSchema,
  addressLines: linesSchema,
  vatNumber: codeSchema.refine(
    (text) => VAT_NUMBER_PATTERN.test(text.replaceAll(' ', '')),
    'must be a UK VAT number such as GB123456789',
  ),
  companyNumber: codeSchema.optional(),
  paymentTerms: createTextSchema(1000),
});

const depotSchema = z.strictObject({
  id: codeSchema
    .regex(/^[a-z\d][\w-]*$/i, 'must consist of letters, digits, hyphens and underscores')
    .refine((id) => id !== WAREHOUSE_ID, 'is reserved for the stock that is delivered'),
  name: nameSchema,
  line1: nameSchema,
  town: nameSchema,
  postcode: codeSchema
    .refine(parsePostcode, 'must be a full UK postcode')
    .transform((text) => parsePostcode(text).formatted),
  // The bounds of the British Isles catch swapped coordinates and a lost minus sign.
  lat: z.number().min(49).max(61),
  lng: z.number().min(-9).max(2),
  openingHours: linesSchema,
});

const postcodeRangeSchema = codeSchema
  .overwrite((text) => text.toUpperCase().replace(/\s/g, '').replace('–', '-'))
  .refine((text) => {
    const range = parsePostcodeRange(text);
    return range !== null && range.firstDistrict <= range.lastDistrict;
  }, 'must be a postcode area (IV), district (PO30) or ascending district range (PA20-80)');

/** null means delivery by quote only. */
const tariffSchema = z
  .strictObject({ chargePence: penceSchema, transitDays: z.int().min(1).max(60) })
  .nullable();

const deliverySchema = z.strictObject({
  maxParcelWeightKg: z.number().positive().default(30),
  maxParcelOrderWeightKg: z.number().positive().default(90),
  cutoffHour: z.int().min(0).max(24).default(14),
  nonWorkingDates: z.array(z.iso.date('must be a date such as 2027-12-27')).max(1000).default([]),
  zones: z
    .array(
      z.strictObject({
        name: nameSchema,
        postcodes: z.array(postcodeRangeSchema),
        freeFromPence: penceSchema.nullish(),
        parcel: tariffSchema,
        pallet: tariffSchema,
      }),
    )
    .max(100),
});

const leaseRateSchema = z
  .strictObject({
    termMonths: z.literal(LEASE_TERMS_MONTHS),
    monthlyPencePerThousand: z.int().max(20_000),
  })
  // This catches a rate given in pounds, or per week.
  .refine(({ termMonths, monthlyPencePerThousand }) => termMonths * monthlyPencePerThousand >= 100_000, {
    path: ['monthlyPencePerThousand'],
    error: 'must repay at least £1,000 over the term. £33.50 a month is 3350',
  });

const leaseRatesSchema = z
  .array(leaseRateSchema)
  .refine(
    (rates) => new Set(rates.map(({ termMonths }) => termMonths)).size === rates.length,
    'must have one rate per term',
  );

const appVersionSchema = z.strictObject({
  minimumVersion: codeSchema.regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/, 'must be a version such as 2.0.0'),
  storeUrl: z.url({ protocol: /^https$/, error: 'must be a URL that starts with https://' }),
});

/** A section that the file has replaces the stored one. An absent section is left unchanged. */
export const settingsSchema = z
  .strictObject({
    contact: contactSchema,
    seller: sellerSchema,
    depots: z.array(depotSchema).max(500),
    delivery: deliverySchema,
    faqItems: createItemListSchema('faq', {
      topic: nameSchema,
      question: nameSchema,
      answer: paragraphSchema,
    }),
    policies: createItemListSchema('policy', { title: nameSchema, body: paragraphSchema }),
    privacyPolicy: z.array(z.strictObject({ title: nameSchema, body: paragraphSchema })).max(50),
    leaseRates: leaseRatesSchema,
    appVersions: z.strictObject({ ios: appVersionSchema, android: appVersionSchema }).partial(),
    searchSynonyms: z.array(z.array(codeSchema).min(2)),
  })
  .partial();
