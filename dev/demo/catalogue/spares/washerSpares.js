import { COPPER, STEEL, WHITE } from '../../drawing/colors.js';
import {
  drawCircuitBoard,
  drawElement,
  drawPump,
  drawSolenoidValve,
  drawThermostat,
} from '../../illustrations/electricalSpares.js';
import { drawSeal, drawWashArm } from '../../illustrations/mechanicalSpares.js';

const FRONT_LOADERS = ['AQL-D50', 'AQL-D45', 'AQL-G40'];
const ALL_WASHERS = [...FRONT_LOADERS, 'AQL-H60', 'AQL-H80T', 'AQL-U70'];

export const washerSpares = [
  {
    sku: 'AQL-SP-DP30',
    title: 'Aqualorn drain pump, 30 W',
    priceExVatPence: 6800,
    weightKg: 0.8,
    stock: 44,
    compatibleWith: ALL_WASHERS,
    illustration: { draw: drawPump, color: '#2F7FC0', motorLength: 90 },
    description:
      'Lifts waste water up to 800 mm. Check the old pump for broken glass or a lemon pip before you order.',
  },
  {
    sku: 'AQL-SP-WP55',
    title: 'Aqualorn wash pump, 550 W',
    priceExVatPence: 24_500,
    weightKg: 6.5,
    stock: 5,
    compatibleWith: ['AQL-D50', 'AQL-D45'],
    illustration: { draw: drawPump, color: '#4A4F59', motorLength: 150 },
    description: 'The complete 230 V pump with its capacitor, shaft seal and hose clips, ready to bolt in.',
  },
  {
    sku: 'AQL-SP-WA50',
    title: 'Aqualorn stainless steel wash arm',
    priceExVatPence: 5250,
    weightKg: 0.5,
    stock: 27,
    compatibleWith: ['AQL-D50', 'AQL-H60', 'AQL-H80T'],
    illustration: { draw: drawWashArm },
    description:
      'Fits above or below a 500 mm rack with one thumb screw. The end caps come off for flushing.',
  },
  {
    sku: 'AQL-SP-BE26',
    title: 'Aqualorn rinse boiler element, 2.4 kW',
    priceExVatPence: 7200,
    weightKg: 0.9,
    stock: 18,
    compatibleWith: FRONT_LOADERS,
    illustration: { draw: drawElement, loopCount: 2, color: STEEL },
    description:
      'A flanged element with its O-ring, for the standard boiler. If the old one is furred with scale, fit a softener too.',
  },
  {
    sku: 'AQL-SP-TE20',
    title: 'Aqualorn wash tank element, 2 kW',
    priceExVatPence: 5900,
    weightKg: 0.7,
    stock: 0,
    compatibleWith: FRONT_LOADERS,
    illustration: { draw: drawElement, loopCount: 2, length: 220, color: COPPER },
    description:
      'Keeps the wash water at 55°C between cycles. Replace it when the rinse is hot but the tank goes cold.',
  },
  {
    sku: 'AQL-SP-SV34',
    title: 'Aqualorn water inlet solenoid valve',
    priceExVatPence: 1890,
    weightKg: 0.15,
    stock: 102,
    compatibleWith: [...ALL_WASHERS, 'AQL-WB10', 'AQL-WB25'],
    illustration: { draw: drawSolenoidValve, color: WHITE },
    description:
      'A ¾ inch, 230 V valve with a mesh strainer, for a machine that will not fill or keeps filling when it is off.',
  },
  {
    sku: 'AQL-SP-RT85',
    title: 'Aqualorn rinse thermostat, 30 to 90°C',
    priceExVatPence: 2750,
    weightKg: 0.15,
    stock: 39,
    compatibleWith: FRONT_LOADERS,
    illustration: { draw: drawThermostat },
    description:
      'Preset to 82°C. A failed one leaves the machine washing endlessly while it waits for the boiler.',
  },
  {
    sku: 'AQL-SP-DS45',
    title: 'Aqualorn D45 door seal',
    priceExVatPence: 2500,
    weightKg: 0.2,
    stock: 14,
    compatibleWith: ['AQL-D45'],
    illustration: { draw: drawSeal, w: 490, h: 360, color: '#3A3E46' },
    description:
      'A detergent-resistant rubber seal that stops drips from the door corners. It needs no adhesive.',
  },
  {
    sku: 'AQL-SP-TM45',
    title: 'Aqualorn D45 timer board',
    priceExVatPence: 13_500,
    weightKg: 0.3,
    isDiscontinued: true,
    compatibleWith: ['AQL-D45'],
    illustration: { draw: drawCircuitBoard, color: '#22579E' },
    description:
      'The maker no longer supplies this board. Call our spares desk, who can arrange a repair of your old one.',
  },
];
