import { IRON, RED, WHITE } from '../../drawing/colors.js';
import { drawFryerBasket, drawPanSupport } from '../../illustrations/cookingTops.js';
import {
  drawCircuitBoard,
  drawElement,
  drawFanMotor,
  drawRingElement,
  drawThermostat,
} from '../../illustrations/electricalSpares.js';
import {
  drawBaffleFilter,
  drawBurnerHead,
  drawCastorPair,
  drawControlKnob,
  drawGasJets,
  drawGasValve,
  drawProbe,
  drawSeal,
} from '../../illustrations/mechanicalSpares.js';

const GAS_OVENS = ['ASH-R6G', 'ASH-R4G', 'ASH-RST9', 'ASH-R6G-MK1', 'ASH-S900'];
const OPEN_BURNERS = ['ASH-R6G', 'ASH-R4G', 'ASH-R6DF', 'ASH-R6G-MK1', 'ASH-BT4', 'ASH-S900'];
const COMBI_OVENS = ['CAL-C61E', 'CAL-C101E', 'CAL-C101G'];

export const cookingSpares = [
  {
    sku: 'ASH-SP-BH58',
    title: 'Ashvarn brass burner head with cap',
    priceExVatPence: 4850,
    weightKg: 0.9,
    stock: 34,
    compatibleWith: OPEN_BURNERS,
    illustration: { draw: drawBurnerHead },
    description:
      'Replace the head when the flame stays uneven after the ports have been cleaned. It lifts on and off without tools.',
  },
  {
    sku: 'ASH-SP-TC600',
    title: 'Ashvarn thermocouple, 600 mm',
    partNumber: 'TC.600/M9',
    barcodes: ['036602301467'],
    priceExVatPence: 1450,
    weightKg: 0.05,
    stock: 210,
    compatibleWith: [...OPEN_BURNERS, 'ASH-RST9', 'ASH-SG75'],
    illustration: { draw: drawProbe },
    description:
      'The usual cure for a burner that lights but goes out when you release the knob. M9 × 1 thread. It must be fitted by a Gas Safe registered engineer.',
  },
  {
    sku: 'ASH-SP-KN8',
    title: 'Ashvarn control knob, red',
    priceExVatPence: 895,
    weightKg: 0.06,
    stock: 340,
    compatibleWith: [...OPEN_BURNERS, 'ASH-SG75'],
    illustration: { draw: drawControlKnob },
    description: 'A heat-resistant knob and bezel that push on to an 8 mm D-shaped spindle. Sold singly.',
  },
  {
    sku: 'ASH-SP-PS30',
    title: 'Ashvarn cast iron pan support',
    priceExVatPence: 6200,
    weightKg: 4.2,
    stock: 25,
    compatibleWith: ['ASH-R6G', 'ASH-R4G', 'ASH-R6DF'],
    illustration: { draw: drawPanSupport, w: 290, d: 350 },
    description:
      'An enamelled 290 × 350 mm casting that covers one burner. It does not fit the shallower Mk 1 range.',
  },
  {
    sku: 'ASH-SP-OT300',
    title: 'Ashvarn gas oven thermostat, 100 to 300°C',
    priceExVatPence: 9800,
    weightKg: 0.4,
    stock: 12,
    compatibleWith: GAS_OVENS,
    illustration: { draw: drawThermostat },
    description:
      'For an oven that overheats or will not come off its low flame. It has a 1,050 mm capillary, and must be fitted by a Gas Safe registered engineer.',
  },
  {
    sku: 'ASH-SP-LPG6',
    title: 'Ashvarn LPG conversion jet kit',
    partNumber: 'JK6+1/G31',
    priceExVatPence: 4200,
    weightKg: 0.1,
    stock: 28,
    compatibleWith: ['ASH-R6G', 'ASH-R4G', 'ASH-R6DF'],
    illustration: { draw: drawGasJets },
    description:
      'Jets, bypass screws and a new rating label to convert a natural gas range to propane. The engineer must be Gas Safe registered for LPG.',
  },
  {
    sku: 'ASH-SP-CS125',
    title: 'Ashvarn braked castors, pair',
    priceExVatPence: 3900,
    weightKg: 2.1,
    stock: 48,
    compatibleWith: ['ASH-R6G', 'ASH-R4G', 'ASH-R6DF', 'ASH-RST9'],
    illustration: { draw: drawCastorPair },
    description:
      'Grease-resistant swivel castors on four-bolt plates, rated at 120 kg each. A mobile gas appliance also needs a restraint cable.',
  },
  {
    sku: 'CAL-SP-DS61',
    title: 'Calvetto six-grid combi oven door seal',
    priceExVatPence: 5800,
    weightKg: 0.4,
    stock: 41,
    compatibleWith: ['CAL-C61E'],
    illustration: { draw: drawSeal, w: 480, h: 520, color: '#B5482F', radius: 50 },
    description:
      'A one-piece silicone seal that presses into its channel by hand. Change it yearly, or when steam escapes round the door.',
  },
  {
    sku: 'CAL-SP-CP4',
    title: 'Calvetto four-point core probe',
    priceExVatPence: 21_000,
    weightKg: 0.2,
    stock: 3,
    compatibleWith: COMBI_OVENS,
    illustration: { draw: drawProbe, leadColor: IRON, tipLength: 110 },
    description:
      'Reads four points along the needle and cooks to the coldest. Supplied with a 1.5 m lead and a new cavity gland.',
  },
  {
    sku: 'CAL-SP-FE27',
    title: 'Calvetto fan oven element, 2.7 kW',
    priceExVatPence: 6400,
    weightKg: 0.7,
    stock: 19,
    compatibleWith: ['CAL-CV4', 'CAL-CV170'],
    illustration: { draw: drawRingElement },
    description:
      'A three-turn 230 V ring element, for an oven whose fan runs but which stays cold. The CV170 uses three.',
  },
  {
    sku: 'CAL-SP-FM12',
    title: 'Calvetto oven fan and motor',
    priceExVatPence: 14_800,
    weightKg: 2.8,
    stock: 0,
    compatibleWith: ['CAL-CV4', 'CAL-CV170'],
    illustration: { draw: drawFanMotor, bladeCount: 8 },
    description:
      'A reversing 120 W motor with its steel impeller and shaft seal. Note that the centre nut has a left-hand thread.',
  },
  {
    sku: 'CAL-SP-PCB7',
    title: 'Calvetto combi oven power board',
    partNumber: '42.00.7+R',
    priceExVatPence: 43_500,
    weightKg: 0.6,
    stock: 2,
    compatibleWith: COMBI_OVENS,
    illustration: { draw: drawCircuitBoard, color: '#1F7A4D' },
    description:
      'The relay board behind the left panel. Recipes are stored in the touchscreen, so changing this board does not erase them.',
  },
];

export const fryerSpares = [
  {
    sku: 'BRZ-SP-FB18',
    title: 'Brazewell fryer basket',
    priceExVatPence: 2650,
    weightKg: 0.9,
    stock: 96,
    compatibleWith: ['BRZ-FG18', 'BRZ-FE2X14'],
    illustration: { draw: drawFryerBasket, w: 160, h: 135, d: 330, handleColor: '#D9631E' },
    description:
      'A nickel-plated half-size basket with a front hook and a cool-grip handle. Holds 1.2 kg of chips.',
  },
  {
    sku: 'KES-SP-FB8',
    title: 'Kestwick countertop fryer basket',
    priceExVatPence: 1575,
    weightKg: 0.5,
    stock: 74,
    compatibleWith: ['KES-F8', 'KES-F2X8'],
    illustration: { draw: drawFryerBasket, w: 200, h: 110, d: 230, handleColor: '#12837C' },
    description: 'A fine-mesh basket for the 8 litre tank. Keep a second one loaded and ready during a rush.',
  },
  {
    sku: 'BRZ-SP-HL230',
    title: 'Brazewell fryer high-limit thermostat, 230°C',
    priceExVatPence: 4600,
    weightKg: 0.2,
    stock: 37,
    compatibleWith: ['BRZ-FG18', 'BRZ-FE2X14'],
    illustration: { draw: drawThermostat, isLimiter: true },
    description:
      'The manual-reset safety cut-out. If it keeps tripping, have the oil level and control thermostat checked before replacing it.',
  },
  {
    sku: 'BRZ-SP-GV7',
    title: 'Brazewell millivolt gas valve',
    priceExVatPence: 15_900,
    weightKg: 0.8,
    stock: 8,
    compatibleWith: ['BRZ-FG18'],
    illustration: { draw: drawGasValve },
    description:
      'A combined pilot and main valve with ½ inch ports, set for natural gas. It must be fitted by a Gas Safe registered engineer.',
  },
  {
    sku: 'BRZ-SP-IG45',
    title: 'Brazewell ignition electrode and lead',
    priceExVatPence: 1280,
    weightKg: 0.05,
    stock: 88,
    compatibleWith: ['BRZ-FG18', 'BRZ-CG9', 'BRZ-CG6F'],
    illustration: { draw: drawProbe, leadColor: RED, tipColor: WHITE },
    description:
      'A ceramic electrode on a 450 mm high-tension lead, for a pilot that lights with a taper but not with the button.',
  },
  {
    sku: 'KES-SP-EL29',
    title: 'Kestwick fryer element, 2.9 kW',
    priceExVatPence: 4150,
    weightKg: 0.8,
    stock: 23,
    compatibleWith: ['KES-F8', 'KES-F2X8'],
    illustration: { draw: drawElement, loopCount: 3, length: 240 },
    description:
      'A stainless 230 V immersion element with new fibre washers. Never switch it on out of the oil.',
  },
  {
    sku: 'STM-SP-BF495',
    title: 'Stellmoor canopy baffle filter, 495 mm',
    priceExVatPence: 3450,
    sizeMm: [495, 45, 495],
    weightKg: 2.6,
    stock: 62,
    compatibleWith: ['STM-CN18', 'STM-VENT'],
    illustration: { draw: drawBaffleFilter },
    description:
      'A stainless grease filter and flame barrier that fits a 500 mm dishwasher rack. Wash it at least weekly.',
  },
];
