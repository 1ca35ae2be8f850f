/**
 * Describes each form of the settings page. The rules for its values are in `settingsSchema`.
 * A form is a node with a `slug`, a `title` and a `description`. A node edits the property `key` of its parent:
 * - A field has a `label`, and optionally a `type` (see fieldTypes.js), a `hint`, `attributes` for its control, and a
 *   `problem` that replaces the schema's messages. With `isPermanent` it can be set only in a new row.
 * - A group has `children`. With an `emptyValue`, it takes that value when all its fields are blank.
 * - A list has an `item`, the node of each row, and an `addLabel`. `getTitle(value)` makes each row collapsible.
 *   With `hasIds`, each row has a hidden `id`.
 */
import { LEASE_TERMS_MONTHS } from '@hobandhatch/domain/sales/leases.js';
import { PLACEHOLDER_OPTION } from '../../components/forms.js';

const ADDRESS_LINES = { key: 'addressLines', label: 'Address', type: 'lines' };
const OPENING_HOURS = {
  key: 'openingHours',
  label: 'Opening hours',
  type: 'lines',
  hint: 'One line for each day or group of days.',
};

const CUTOFF_OPTIONS = Array.from({ length: 25 }, (_, hour) => ({ value: hour, label: `${hour}:00` }));
const TERM_OPTIONS = [
  PLACEHOLDER_OPTION,
  ...LEASE_TERMS_MONTHS.map((months) => ({ value: months, label: `${months} months` })),
];

const TARIFF = {
  hint: 'Leave both empty to deliver by quote only.',
  emptyValue: null,
  children: [
    { key: 'chargePence', label: 'Charge (£ ex VAT)', type: 'pounds' },
    { key: 'transitDays', label: 'Working days in transit', type: 'number' },
  ],
};

const APP_VERSION = {
  hint: 'Leave both empty to allow every version.',
  emptyValue: undefined,
  children: [
    { key: 'minimumVersion', label: 'Oldest version allowed', hint: 'Like 2.0.0.' },
    { key: 'storeUrl', label: 'Store link', attributes: { inputmode: 'url' } },
  ],
};

const buildTextList = (label) => ({
  addLabel: `Add a ${label.toLowerCase()}`,
  getTitle: ({ title }) => title,
  item: {
    label,
    children: [
      { key: 'title', label: 'Title' },
      { key: 'body', label: 'Text', type: 'paragraph' },
    ],
  },
});

export const settingsForms = [
  {
    slug: 'contact',
    title: 'Contact and hours',
    description: 'Shown under Help in the app.',
    key: 'contact',
    children: [
      { key: 'phone', label: 'Phone', attributes: { type: 'tel' } },
      { key: 'email', label: 'Email', attributes: { inputmode: 'email' } },
      ADDRESS_LINES,
      OPENING_HOURS,
    ],
  },
  {
    slug: 'depots',
    title: 'Depots',
    description: 'Where customers collect. A depot can be removed once it has no stock and no open orders.',
    key: 'depots',
    addLabel: 'Add a depot',
    getTitle: ({ name }) => name,
    item: {
      label: 'Depot',
      children: [
        { key: 'name', label: 'Name' },
        {
          key: 'id',
          label: 'Code',
          hint: 'Names it in stock files, like leeds. It cannot be changed.',
          isPermanent: true,
        },
        OPENING_HOURS,
        { key: 'line1', label: 'Street' },
        { key: 'town', label: 'Town' },
        { key: 'postcode', label: 'Postcode' },
        { key: 'lat', label: 'Latitude', type: 'number', hint: 'For the map, like 53.7811.' },
        {
          key: 'lng',
          label: 'Longitude',
          type: 'signedNumber',
          hint: 'Negative west of Greenwich, like -1.5312.',
        },
      ],
    },
  },
  {
    slug: 'delivery',
    title: 'Delivery',
    description: 'Charges are for a whole order. A postcode that is in no zone gets delivery by quote only.',
    key: 'delivery',
    children: [
      { key: 'maxParcelWeightKg', label: 'Heaviest item by parcel (kg)', type: 'number' },
      { key: 'maxParcelOrderWeightKg', label: 'Heaviest order by parcel (kg)', type: 'number' },
      {
        key: 'cutoffHour',
        label: 'Cut-off time',
        type: 'number',
        hint: 'Later orders leave on the next working day.',
        attributes: { options: CUTOFF_OPTIONS },
      },
      {
        key: 'zones',
        addLabel: 'Add a zone',
        getTitle: ({ name }) => name,
        item: {
          label: 'Zone',
          children: [
            { key: 'name', label: 'Name' },
            {
              key: 'freeFromPence',
              label: 'Free from (£ ex VAT)',
              type: 'pounds',
              hint: 'Leave it empty to charge every order.',
            },
            {
              key: 'postcodes',
              label: 'Postcodes',
              type: 'postcodes',
              hint: 'Like IV, PO30, PA20-80. Leave it empty in the one zone that takes all other postcodes.',
            },
            { key: 'parcel', label: 'Parcel', ...TARIFF },
            { key: 'pallet', label: 'Pallet', ...TARIFF },
          ],
        },
      },
    ],
  },
  {
    slug: 'closures',
    title: 'Closures',
    description:
      'Days without dispatch or delivery, besides weekends and the regular bank holidays of England and Wales. Orders already placed keep their dates.',
    key: 'delivery',
    children: [
      {
        key: 'nonWorkingDates',
        addLabel: 'Add a closed day',
        blankRowCount: 5,
        item: { label: 'Closed day', attributes: { type: 'date' } },
      },
    ],
  },
  {
    slug: 'faqs',
    title: 'FAQs',
    description: 'Shown under Help in the app, grouped by topic.',
    key: 'faqItems',
    hasIds: true,
    addLabel: 'Add a question',
    getTitle: ({ question }) => question,
    item: {
      label: 'FAQ',
      children: [
        { key: 'topic', label: 'Topic' },
        { key: 'question', label: 'Question' },
        { key: 'answer', label: 'Answer', type: 'paragraph' },
      ],
    },
  },
  {
    slug: 'policies',
    title: 'Policies',
    description: 'Shown under Help in the app.',
    key: 'policies',
    hasIds: true,
    ...buildTextList('Policy'),
  },
  {
    slug: 'privacy',
    title: 'Privacy policy',
    description: 'Linked from sign-up and Help. Both app stores require it.',
    key: 'privacyPolicy',
    ...buildTextList('Section'),
  },
  {
    slug: 'company',
    title: 'Company',
    description: 'Printed on invoices, credit notes and quotes. Invoices already issued do not change.',
    key: 'seller',
    children: [
      { key: 'name', label: 'Registered name' },
      ADDRESS_LINES,
      { key: 'vatNumber', label: 'VAT number' },
      { key: 'companyNumber', label: 'Company number (optional)' },
      { key: 'paymentTerms', label: 'Payment terms', type: 'paragraph', hint: 'For purchase orders.' },
    ],
  },
  {
    slug: 'lease-rates',
    title: 'Lease rates',
    description: 'Products, baskets and quotes that can be leased show an indicative cost at these rates.',
    key: 'leaseRates',
    addLabel: 'Add a rate',
    getTitle: ({ termMonths }) => `${termMonths} months`,
    item: {
      label: 'Rate',
      children: [
        { key: 'termMonths', label: 'Term', type: 'number', attributes: { options: TERM_OPTIONS } },
        {
          key: 'monthlyPencePerThousand',
          label: 'Monthly rental per £1,000 (£ ex VAT)',
          type: 'pounds',
          problem: 'must be an amount in pounds, up to £200, that repays at least £1,000 over the term',
        },
      ],
    },
  },
  {
    slug: 'search',
    title: 'Search words',
    description: 'Words that mean the same in search, with commas between them: bratt pan, tilting kettle.',
    key: 'searchSynonyms',
    addLabel: 'Add a group',
    item: { label: 'Group', type: 'phrases' },
  },
  {
    slug: 'app-versions',
    title: 'App versions',
    description:
      'An older app stops working until it is updated, so enter only a version that is already in the store.',
    key: 'appVersions',
    children: [
      { key: 'ios', label: 'iPhone and iPad', ...APP_VERSION },
      { key: 'android', label: 'Android', ...APP_VERSION },
    ],
  },
];
