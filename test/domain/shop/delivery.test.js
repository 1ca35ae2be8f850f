import { calculateBasketTotals } from '../../../domain/sales/basketTotals.js';
import { calculateDelivery, estimateArrivalDate, listDeliveryDates } from '../../../domain/shop/delivery.js';
import { describeDeliveryEstimate } from '../../../domain/shop/describeDeliveryEstimate.js';

const buildTariff = (chargePence) => ({ chargePence, transitDays: 1 });
const SETTINGS = {
  maxParcelWeightKg: 30,
  maxParcelOrderWeightKg: 90,
  cutoffHour: 14,
  nonWorkingDates: ['2027-02-02'],
  zones: [
    {
      name: 'Mainland',
      postcodes: [],
      freeFromPence: 10_000,
      parcel: buildTariff(750),
      pallet: buildTariff(750),
    },
    {
      name: 'Remote',
      postcodes: ['IV', 'PA20-80', 'PO30'],
      parcel: buildTariff(2000),
      pallet: buildTariff(9000),
    },
    { name: 'Isle of Man', postcodes: ['IM'], parcel: buildTariff(2500), pallet: null },
    { name: 'Channel Islands', postcodes: ['JE', 'GY'], parcel: null, pallet: null },
  ],
};

const buildLine = (fields) => ({ qty: 1, unitExVatPence: 5000, vatRate: 0.2, weightKg: null, ...fields });

describe('calculateDelivery', () => {
  test.each([
    [undefined, 'Mainland'],
    ['PA2 6AA', 'Mainland'],
    ['PA19 1AA', 'Mainland'],
    ['PA20 0AA', 'Remote'],
    ['PA80 5AA', 'Remote'],
    ['PO3 5AA', 'Mainland'],
    ['PO30 1AA', 'Remote'],
    ['IV2 3AA', 'Remote'],
  ])('puts %s in the zone %s', (postcode, zoneName) => {
    expect(calculateDelivery(SETTINGS, [buildLine()], postcode).zoneName).toBe(zoneName);
  });

  test.each([
    [{ unitExVatPence: 9999 }, 'LS1 4AP', 750],
    [{ unitExVatPence: 10_000 }, 'LS1 4AP', 0],
    [{ unitExVatPence: 10_000 }, 'IV2 3AA', 2000],
    [{ weightKg: 30, qty: 3 }, 'IV2 3AA', 2000],
    [{ weightKg: 30.5 }, 'IV2 3AA', 9000],
    [{ weightKg: 30 }, 'IM1 1AA', 2500],
    [{ weightKg: 31 }, 'IM1 1AA', null],
    [{}, 'JE2 3AB', null],
    [{ unitExVatPence: 49_999 }, 'IV2 3AA', 2000],
    [{ unitExVatPence: 50_000 }, 'IV2 3AA', 9000],
    [{ unitExVatPence: 740_000, weightKg: 0 }, 'IV2 3AA', 9000],
    [{ unitExVatPence: 45_000, regularUnitExVatPence: 55_000 }, 'IV2 3AA', 9000],
    [{ unitExVatPence: 740_000, weightKg: 2 }, 'IV2 3AA', 2000],
    [{ unitExVatPence: 740_000, deliveryClass: 'parcel' }, 'IV2 3AA', 2000],
    [{ weightKg: 29, qty: 99 }, 'IV2 3AA', 9000],
    [{ weightKg: 40, deliveryClass: 'parcel' }, 'IV2 3AA', 2000],
    [{ weightKg: 40, deliveryClass: 'parcel', qty: 3 }, 'IV2 3AA', 9000],
    [{ weightKg: 1, deliveryClass: 'pallet' }, 'IV2 3AA', 9000],
    [{ unitExVatPence: 10_000, deliveryClass: 'quote' }, 'LS1 4AP', null],
  ])('charges %j to %s at %s', (fields, postcode, chargePence) => {
    expect(calculateDelivery(SETTINGS, [buildLine(fields)], postcode).chargePence).toBe(chargePence);
  });

  test('delivers only by quote when there are no zones', () => {
    expect(calculateDelivery({ ...SETTINGS, zones: [] }, [buildLine()], 'LS1 4AP').chargePence).toBeNull();
  });
});

describe('estimateArrivalDate', () => {
  test.each([
    ['before the cut-off', '2027-01-11T13:59:59Z', '2027-01-12'],
    ['at the cut-off', '2027-01-11T14:00:00Z', '2027-01-13'],
    ['at the cut-off in summer time', '2027-06-07T13:00:00Z', '2027-06-09'],
    ['after UK midnight in summer time', '2027-06-07T23:30:00Z', '2027-06-09'],
    ['on Friday morning', '2027-01-15T09:00:00Z', '2027-01-18'],
    ['on Saturday', '2027-01-16T09:00:00Z', '2027-01-19'],
    ['before the Easter holidays and the clock change', '2027-03-25T09:00:00Z', '2027-03-30'],
    ['before a closure', '2027-02-01T09:00:00Z', '2027-02-03'],
    ['on Christmas Eve in a later year', '2030-12-24T09:00:00Z', '2030-12-27'],
  ])('counts working days for an order %s', (name, time, expectedDate) => {
    expect(estimateArrivalDate(SETTINGS, { lines: [buildLine()], transitDays: 1, now: new Date(time) })).toBe(
      expectedDate,
    );
  });

  test('adds the longest lead time, and has no date without a transit time', () => {
    const order = {
      lines: [buildLine({ leadTimeDays: 10 }), buildLine({ leadTimeDays: 3 })],
      now: new Date('2027-01-11T09:00Z'),
    };
    expect(estimateArrivalDate(SETTINGS, { ...order, transitDays: 2 })).toBe('2027-01-27');
    expect(estimateArrivalDate(SETTINGS, { ...order, transitDays: null })).toBeNull();
  });

  test('a back-order delays its line by that many working days', () => {
    const lines = [buildLine({ leadTimeDays: 2, backorderDays: 5 }), buildLine({ leadTimeDays: 3 })];
    const now = new Date('2027-01-11T09:00Z');
    expect(estimateArrivalDate(SETTINGS, { lines, transitDays: 1, now })).toBe('2027-01-21');
  });
});

test('listDeliveryDates has the working days up to 60 days after the earliest date', () => {
  const dates = listDeliveryDates(SETTINGS, '2027-01-29');
  expect(dates.slice(0, 3)).toEqual(['2027-01-29', '2027-02-01', '2027-02-03']);
  expect(dates.slice(-2)).toEqual(['2027-03-25', '2027-03-30']);
  expect(listDeliveryDates(SETTINGS, null)).toEqual([]);
});

test.each([
  ['2027-01-11T09:00Z', {}, 'Delivery Tue 12 Jan, order by 2 pm'],
  ['2027-01-11T14:00Z', {}, 'Delivery Wed 13 Jan, order by 2 pm tomorrow'],
  ['2027-01-08T15:00Z', {}, 'Delivery Tue 12 Jan, order by 2 pm Mon 11 Jan'],
  ['2027-01-11T09:00Z', { cutoffHour: 12 }, 'Delivery Tue 12 Jan, order by midday'],
  ['2027-01-11T09:00Z', { cutoffHour: 24 }, 'Delivery Tue 12 Jan, order by midnight'],
  ['2027-01-11T09:00Z', { cutoffHour: 0 }, 'Delivery Wed 13 Jan, order by midnight'],
  ['2027-01-11T09:00Z', { zones: [] }, null],
])('describeDeliveryEstimate at %s with %j is %s', (time, settings, expectedText) => {
  const order = { lines: [buildLine()], now: new Date(time) };
  expect(describeDeliveryEstimate({ ...SETTINGS, ...settings }, order)).toBe(expectedText);
});

describe('calculateBasketTotals', () => {
  const quote = { postcode: 'JE2 3AB', totals: { delivery: 12_000 } };

  test.each([
    [
      'zero-rates the quoted export',
      { fulfilment: 'delivery', postcode: 'JE2 3AB' },
      { delivery: 12_000, vat: 0 },
    ],
    [
      'uses the tariff elsewhere',
      { fulfilment: 'delivery', postcode: 'IM1 1AA' },
      { delivery: 2500, vat: 1500 },
    ],
    ['charges VAT on collection', { fulfilment: 'collect', postcode: 'JE2 3AB' }, { delivery: 0, vat: 1000 }],
  ])('%s', (name, destination, expectedTotals) => {
    const lines = [buildLine(), buildLine({ unitExVatPence: null })];
    const { totals } = calculateBasketTotals(SETTINGS, lines, { ...destination, quote });
    expect(totals).toMatchObject({ subtotal: 5000, ...expectedTotals });
  });
});
