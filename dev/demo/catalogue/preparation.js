import { IRON, STEEL } from '../drawing/colors.js';
import { drawFryingPan, drawGastronormPan, drawPot } from '../illustrations/cookware.js';
import {
  drawBlender,
  drawMixer,
  drawScale,
  drawSlicer,
  drawStickBlender,
  drawVacuumPacker,
} from '../illustrations/preparation.js';
import {
  assetTag,
  createSiteOptions,
  createSupplyOption,
  createWarrantyOption,
  plugSupply,
  threePhaseSupply,
} from '../options/commonOptions.js';

const floorMixerOptions = [
  createSupplyOption([plugSupply, threePhaseSupply]),
  ...createSiteOptions(),
  createWarrantyOption(9500),
  assetTag,
];

const mixers = [
  {
    sku: 'QRN-PM20',
    title: 'Quernley planetary mixer, 20 litres',
    priceExVatPence: 134_500,
    sizeMm: [550, 560, 850],
    weightKg: 92,
    powerKw: 1.1,
    stock: 11,
    options: floorMixerOptions,
    illustration: { draw: drawMixer },
    description:
      'A three-speed gearbox handles 6 kg of bread dough or 30 egg whites without slowing. The motor stops when the guard opens or the bowl is lowered. Supplied with a hook, beater and whisk.',
  },
  {
    sku: 'QRN-PM7',
    title: 'Quernley countertop mixer, 7 litres',
    priceExVatPence: 48_900,
    sizeMm: [310, 410, 460],
    weightKg: 18,
    powerKw: 0.5,
    stock: 28,
    illustration: { draw: drawMixer, color: '#4E9A78' },
    description:
      'A pastry section mixer with a quiet, variable-speed motor that starts slowly enough to keep the icing sugar in the bowl. Mixes up to 1.5 kg of dough.',
  },
  {
    sku: 'QRN-SP30',
    title: 'Quernley spiral dough mixer, 32 litres',
    priceExVatPence: 118_000,
    sizeMm: [480, 760, 740],
    weightKg: 96,
    powerKw: 1.5,
    stock: 4,
    options: floorMixerOptions,
    illustration: { draw: drawMixer, color: '#B5372F', isSpiral: true },
    description:
      'The bowl and spiral turn together to develop 25 kg of pizza dough in twelve minutes without warming it. That is about 100 dough balls a batch.',
  },
];

const machines = [
  {
    sku: 'QRN-SL250',
    title: 'Quernley meat slicer, 250 mm',
    partNumber: '2/50',
    priceExVatPence: 34_900,
    sizeMm: [480, 420, 370],
    weightKg: 16,
    powerKw: 0.18,
    stock: 17,
    illustration: { draw: drawSlicer },
    description:
      'Slices cooked meats from wafer thin to 12 mm. The sharpener is built in, and the carriage comes off only when the blade is closed.',
  },
  {
    sku: 'QRN-SL300',
    title: 'Quernley deli slicer, 300 mm',
    priceExVatPence: 79_500,
    sizeMm: [580, 480, 440],
    weightKg: 27,
    powerKw: 0.3,
    stock: 3,
    illustration: { draw: drawSlicer, color: '#B5372F' },
    description:
      'A red enamel slicer for the front counter, with a fan-cooled motor that runs all day. The hard-chromed blade cuts cured ham thin enough to read through.',
  },
  {
    sku: 'QRN-FP4',
    title: 'Quernley food processor, 3.7 litres',
    priceExVatPence: 74_500,
    sizeMm: [230, 300, 460],
    weightKg: 13,
    powerKw: 0.65,
    stock: 15,
    illustration: { draw: drawBlender, color: STEEL, contentsColor: '#6FA544', hasFeedTube: true },
    description:
      'Chops, emulsifies and kneads with a direct-drive induction motor that has no belt to wear. Slicing and grating discs are included.',
  },
  {
    sku: 'QRN-BL2',
    title: 'Quernley bar blender, 2 litres',
    priceExVatPence: 32_500,
    sizeMm: [205, 230, 500],
    weightKg: 5,
    powerKw: 1.5,
    dutyHoursPerDay: 0.5,
    stock: 39,
    illustration: { draw: drawBlender, color: IRON, contentsColor: '#D9577E' },
    description:
      'Turns ice and frozen fruit into a smoothie in 20 seconds. The jug is shatterproof, and its blade and bearing can be replaced as one part.',
  },
  {
    sku: 'QRN-SB35',
    title: 'Quernley stick blender, 350 mm shaft',
    priceExVatPence: 26_900,
    sizeMm: [125, 125, 720],
    weightKg: 4,
    powerKw: 0.45,
    dutyHoursPerDay: 0.5,
    stock: 24,
    illustration: { draw: drawStickBlender },
    description:
      'Purées up to 50 litres of soup in the pan it was cooked in. The steel shaft and bell come apart without tools.',
  },
];

const packing = [
  {
    sku: 'QRN-VP30',
    title: 'Quernley chamber vacuum packer, 300 mm',
    priceExVatPence: 112_000,
    sizeMm: [400, 500, 360],
    weightKg: 36,
    powerKw: 0.4,
    dutyHoursPerDay: 1,
    stock: 6,
    illustration: { draw: drawVacuumPacker },
    description:
      'Seals sauces and marinades as easily as steaks, for storage or sous vide. An oil pump draws a 99% vacuum in 30 seconds. Keep separate machines for raw and ready-to-eat food.',
  },
  {
    sku: 'KES-SC15',
    title: 'Kestwick washdown kitchen scale, 15 kg',
    priceExVatPence: 6450,
    sizeMm: [240, 270, 110],
    weightKg: 2.4,
    stock: 83,
    illustration: { draw: drawScale },
    description:
      'Weighs in 1 g steps and rinses under the tap. It has a tare button and a lift-off steel platform, and runs for months on four AA batteries.',
  },
];

const pans = [
  {
    sku: 'STM-SP24',
    title: 'Stellmoor stockpot with lid, 24 litres',
    priceExVatPence: 7450,
    sizeMm: [320, 320, 300],
    weightKg: 4.6,
    stock: 46,
    illustration: { draw: drawPot },
    description:
      'A stainless pot with a 6 mm sandwich base that will not catch on gas, electric or induction. Litre marks are etched inside.',
  },
  {
    sku: 'STM-CP11',
    title: 'Stellmoor casserole pan with lid, 14 litres',
    priceExVatPence: 5850,
    sizeMm: [360, 360, 140],
    weightKg: 3.9,
    stock: 38,
    illustration: { draw: drawPot },
    description:
      'Wide enough to brown in one batch and shallow enough for an oven shelf. Works on every hob, including induction.',
  },
  {
    sku: 'STM-FP28',
    title: 'Stellmoor non-stick frying pan, 28 cm',
    priceExVatPence: 3186,
    sizeMm: [280, 280, 52],
    weightKg: 1.2,
    stock: 120,
    illustration: { draw: drawFryingPan },
    description:
      'Thick aluminium with an induction base and a three-layer coating for eggs and fish. The riveted handle is oven safe to 240°C.',
  },
  {
    sku: 'STM-GN11-65',
    title: 'Stellmoor 1/1 GN stainless steel pan, 65 mm deep',
    priceExVatPence: 1195,
    sizeMm: [530, 325, 65],
    weightKg: 1.1,
    stock: 480,
    illustration: { draw: drawGastronormPan },
    description:
      'The full-size gastronorm that goes from fridge to oven to servery. It holds 9 litres, has reinforced corners and stacks without jamming.',
  },
  {
    sku: 'STM-GN11-40P',
    title: 'Stellmoor 1/1 GN perforated pan, 40 mm deep',
    priceExVatPence: 1640,
    sizeMm: [530, 325, 40],
    weightKg: 0.9,
    stock: 150,
    illustration: { draw: drawGastronormPan, isPerforated: true },
    description:
      'For steaming vegetables and fish in a combi oven, or draining inside a deeper pan. The 4 mm holes are smooth on both sides.',
  },
  {
    sku: 'STM-GN13-150',
    title: 'Stellmoor 1/3 GN stainless steel pan, 150 mm deep',
    priceExVatPence: 875,
    sizeMm: [325, 176, 150],
    weightKg: 0.7,
    stock: 310,
    illustration: { draw: drawGastronormPan },
    description:
      'Holds 5.7 litres of sauce or toppings. Three sit side by side in a full-size bain-marie well.',
  },
];

export const preparation = {
  id: 'preparation',
  name: 'Food preparation',
  coverSku: 'QRN-PM7',
  subcategories: [
    { id: 'mixers', name: 'Mixers', guide: 'preparation', dutyHoursPerDay: 1, products: mixers },
    {
      id: 'slicers-blenders',
      name: 'Slicers & blenders',
      guide: 'preparation',
      dutyHoursPerDay: 1,
      products: machines,
    },
    { id: 'weighing-packing', name: 'Weighing & packing', products: packing },
    { id: 'pans', name: 'Pans & gastronorms', products: pans },
  ],
};
