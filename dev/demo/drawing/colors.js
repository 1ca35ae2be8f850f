export const STEEL = '#BEC4CD';
export const DARK_STEEL = '#7F8793';
export const IRON = '#2D3037';
export const GLASS = '#191D26';
export const WHITE = '#DADDE2';
export const BRASS = '#C9A046';
export const COPPER = '#C27747';
export const RED = '#D2372F';
export const AMBER = '#FFB020';
export const GREEN = '#35B36B';
export const BLUE = '#2F7FE0';
export const ICE = '#8FDCFF';
export const CRUST = '#D2913F';

/** Each gradient is a direction and the brightness factors of its evenly spaced stops. */
const GRADIENTS = {
  front: { direction: 'x2="1" y2=".22"', factors: [0.97, 1.1, 1.19, 1.06, 0.95, 1.03, 0.92] },
  top: { direction: 'x2="1" y2=".6"', factors: [1.01, 1.14, 1.09, 1.02] },
  side: { direction: 'x2=".8" y2="1"', factors: [0.84, 0.77, 0.68] },
  convex: { direction: 'x2="1"', factors: [0.76, 1.08, 1.25, 1.06, 0.9, 0.72, 0.9, 0.68] },
  concave: { direction: 'x2="1"', factors: [0.55, 0.68, 0.85, 1.1, 0.8] },
};

/** Returns the hex `color` with each of its 0-255 channels replaced by `transform(channel, index, channels)`. */
export function mapChannels(color, transform) {
  const channels = [...Buffer.from(color.slice(1), 'hex')].map(transform);
  return `#${Buffer.from(Uint8ClampedArray.from(channels)).toString('hex')}`;
}

/** The additive term keeps highlights visible on near-black colours. */
export function shadeColor(color, factor) {
  return mapChannels(color, (channel) => channel * factor + (factor - 1) * 60);
}

/** Returns a paint reference for `kind`: "glow" or a key of GRADIENTS. `renderGradients` defines it. */
export function getGradient(kind, color) {
  return `url(#${kind}-${color.slice(1)})`;
}

function renderGradient(id) {
  const [kind, hex] = id.split('-');
  if (kind === 'glow') {
    return `<radialGradient id="${id}"><stop stop-color="#${hex}"/><stop offset="1" stop-color="#${hex}" stop-opacity="0"/></radialGradient>`;
  }
  const { direction, factors } = GRADIENTS[kind];
  const stops = factors.map(
    (factor, index) =>
      `<stop offset="${index / (factors.length - 1)}" stop-color="${shadeColor(`#${hex}`, factor)}"/>`,
  );
  return `<linearGradient id="${id}" ${direction}>${stops.join('')}</linearGradient>`;
}

/** Returns the definitions of the gradients that `markup` references. */
export function renderGradients(markup) {
  const ids = new Set(markup.match(/(?<=url\(#)[^)]+/g));
  return `<defs>${[...ids].map(renderGradient).join('')}</defs>`;
}
