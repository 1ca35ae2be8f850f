import { BRASS, COPPER, IRON } from '../../drawing/colors.js';
import { drawElement, drawLamp, drawSolenoidValve } from '../../illustrations/electricalSpares.js';
import {
  drawControlKnob,
  drawSeal,
  drawSlicerBlade,
  drawWhisk,
} from '../../illustrations/mechanicalSpares.js';

const ESPRESSO_MACHINES = ['TOR-E1', 'TOR-E2', 'TOR-E3'];

export const counterSpares = [
  {
    sku: 'QRN-SP-WH20',
    title: 'Quernley balloon whisk, 20 litres',
    priceExVatPence: 6900,
    weightKg: 1.1,
    stock: 16,
    compatibleWith: ['QRN-PM20'],
    illustration: { draw: drawWhisk },
    description:
      'Stainless wires on a bayonet hub. Replace a whisk as soon as one wire breaks, before it ends up in the food.',
  },
  {
    sku: 'QRN-SP-BL250',
    title: 'Quernley slicer blade, 250 mm',
    priceExVatPence: 5600,
    weightKg: 1.3,
    stock: 9,
    compatibleWith: ['QRN-SL250'],
    illustration: { draw: drawSlicerBlade },
    description:
      'A hardened three-hole blade, needed once sharpening has opened the gap to the guard beyond 6 mm. Wear cut-resistant gloves to fit it.',
  },
  {
    sku: 'TOR-SP-GS85',
    title: 'Torvesco group head gasket, 8.5 mm',
    priceExVatPence: 166,
    weightKg: 0.02,
    stock: 620,
    compatibleWith: ESPRESSO_MACHINES,
    illustration: { draw: drawSeal, w: 72, h: 72, radius: 36, color: IRON },
    description:
      'Stops coffee leaking round the handle. A busy café should change one on each group every three months.',
  },
  {
    sku: 'TOR-SP-SV3',
    title: 'Torvesco three-way group solenoid valve',
    priceExVatPence: 4750,
    weightKg: 0.3,
    stock: 21,
    compatibleWith: ESPRESSO_MACHINES,
    illustration: { draw: drawSolenoidValve, color: BRASS },
    description: 'A brass valve with a ruby seat, for a group that drips constantly or leaves a soupy puck.',
  },
  {
    sku: 'HLD-SP-IR250',
    title: 'Holdwick infrared heat lamp, 250 W',
    priceExVatPence: 1002,
    weightKg: 0.15,
    stock: 175,
    compatibleWith: ['HLD-SV15', 'HLD-CS2E', 'HLD-CS3C'],
    illustration: { draw: drawLamp, color: '#E8743B' },
    description: 'A shatter-resistant screw-fit lamp for use above food. It lasts about 5,000 hours.',
  },
  {
    sku: 'HLD-SP-EL13',
    title: 'Holdwick bain-marie element, 1.3 kW',
    priceExVatPence: 4000,
    weightKg: 0.6,
    stock: 13,
    compatibleWith: ['HLD-BM3', 'HLD-HC9B'],
    illustration: { draw: drawElement, loopCount: 3, length: 380, color: COPPER },
    description: 'A wet-well element with a boil-dry cut-out and two sealing washers.',
  },
  {
    sku: 'KES-SP-KN6',
    title: 'Kestwick thermostat knob',
    priceExVatPence: 550,
    weightKg: 0.03,
    stock: 190,
    compatibleWith: ['KES-F8', 'KES-F2X8', 'KES-G55', 'KES-PG1', 'KES-SK10'],
    illustration: { draw: drawControlKnob },
    description: 'A push-on knob for a 6 mm spindle, with a sheet of dial labels for each appliance.',
  },
];
