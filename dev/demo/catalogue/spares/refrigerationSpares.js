import { DARK_STEEL, IRON } from '../../drawing/colors.js';
import { drawController, drawElement, drawFanMotor, drawPump } from '../../illustrations/electricalSpares.js';
import { drawProbe, drawSeal } from '../../illustrations/mechanicalSpares.js';

const ISBREKK_CABINETS = ['ISB-UR140', 'ISB-UF140', 'ISB-UD2', 'ISB-R600', 'ISB-R1200', 'ISB-F600', 'ISB-C3'];

export const refrigerationSpares = [
  {
    sku: 'ISB-SP-CT3',
    title: 'Isbrekk digital temperature controller',
    priceExVatPence: 9400,
    weightKg: 0.2,
    stock: 22,
    compatibleWith: ISBREKK_CABINETS,
    illustration: { draw: drawController },
    description:
      'Runs the compressor, fan and defrost from a standard 71 × 29 mm cut-out. Choose your model from its menu when you first switch on.',
  },
  {
    sku: 'ISB-SP-DS140',
    title: 'Isbrekk door seal for 140 litre cabinets',
    priceExVatPence: 2900,
    weightKg: 0.4,
    stock: 85,
    compatibleWith: ['ISB-UR140', 'ISB-UF140'],
    illustration: { draw: drawSeal, w: 570, h: 640, color: DARK_STEEL },
    description:
      'A magnetic push-in gasket, 570 × 640 mm. Soak it in warm water to relax the folds, then fit the corners first.',
  },
  {
    sku: 'ISB-SP-DS600',
    title: 'Isbrekk door seal for upright cabinets',
    priceExVatPence: 5400,
    weightKg: 0.9,
    stock: 47,
    compatibleWith: ['ISB-R600', 'ISB-R1200', 'ISB-F600'],
    illustration: { draw: drawSeal, w: 680, h: 1540, color: IRON },
    description:
      'A magnetic gasket for one door, 680 × 1,540 mm. If a sheet of paper slides out of the closed door, it is time for a new one.',
  },
  {
    sku: 'ISB-SP-NTC15',
    title: 'Isbrekk cabinet temperature sensor',
    priceExVatPence: 1690,
    weightKg: 0.05,
    stock: 59,
    compatibleWith: [...ISBREKK_CABINETS, 'ISB-BC20'],
    illustration: { draw: drawProbe, leadColor: '#1F5FB5', tipLength: 30 },
    description:
      'A sealed 10 kilohm NTC sensor on a 1.5 m lead. It clears the E1 and E2 errors on the display.',
  },
  {
    sku: 'RIM-SP-CF10',
    title: 'Rimewell condenser fan motor, 10 W',
    priceExVatPence: 3850,
    weightKg: 1.2,
    stock: 31,
    compatibleWith: ['RIM-C2', 'RIM-PZ2', 'RIM-BB2', 'RIM-BB3S', 'RIM-GD380', 'RIM-PD12'],
    illustration: { draw: drawFanMotor, bladeCount: 5, color: '#3A3E46' },
    description:
      'Comes with a 200 mm blade and foot bracket. Replace a rattling fan promptly, because a stalled one overheats the compressor.',
  },
  {
    sku: 'ISB-SP-DH35',
    title: 'Isbrekk defrost heater, 350 W',
    priceExVatPence: 4400,
    weightKg: 0.3,
    stock: 1,
    compatibleWith: ['ISB-UF140', 'ISB-BC20'],
    illustration: { draw: drawElement, loopCount: 1, length: 380 },
    description:
      'Clips under the evaporator. Suspect it when ice builds up behind the back panel and the cabinet slowly warms.',
  },
  {
    sku: 'ISB-SP-IP30',
    title: 'Isbrekk ice machine spray pump',
    priceExVatPence: 11_200,
    weightKg: 1.4,
    stock: 6,
    compatibleWith: ['ISB-IM30'],
    illustration: { draw: drawPump, motorLength: 80 },
    description:
      'Feeds the spray bar under the cube moulds. Clean the jets first if the cubes are hollow or cloudy.',
  },
];
