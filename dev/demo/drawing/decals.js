/** Flat details in a face's own 2D coordinates. An `area` is [x, y, width, height] from the top left. */
import { getGradient, GLASS, ICE, IRON, shadeColor, STEEL } from './colors.js';
import { divideRange, VIEW_DIRECTION } from './geometry.js';
import { renderText } from './text.js';

export function renderRect([x, y, width, height], fill, radius = 0, opacity = 1) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function renderFrame([x, y, width, height], color, thickness, radius = 0) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="none" stroke="${color}" stroke-width="${thickness}"/>`;
}

export function renderCircle([x, y], radius, fill) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function renderRing([x, y], radius, color, thickness) {
  return renderFrame([x - radius, y - radius, 2 * radius, 2 * radius], color, thickness, radius);
}

export function renderStroke(path, color, thickness) {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${thickness}"/>`;
}

export function renderGrid([x, y, width, height], [columnCount, rowCount], color, thickness) {
  const columns = divideRange(columnCount, x, x + width).map((lineX) => `M${lineX} ${y}v${height}`);
  const rows = divideRange(rowCount, y, y + height).map((lineY) => `M${x} ${lineY}h${width}`);
  return renderStroke([...columns, ...rows].join(''), color, thickness);
}

export function renderVents([x, y, width, height], [columnCount, rowCount], color = IRON) {
  const slotWidth = (width / columnCount) * 0.82;
  return divideRange(columnCount, x, x + width).map((centre) =>
    renderGrid(
      [centre - slotWidth / 2, y, slotWidth, height],
      [0, rowCount],
      color,
      (height / rowCount) * 0.4,
    ),
  );
}

export function renderReflection([x, y, width, height]) {
  const formatBand = (start, size) =>
    `M${x + width * start} ${y}h${width * size}l${-width * 0.36} ${height}h${-width * size}Z`;
  return `<path d="${formatBand(0.42, 0.24)}${formatBand(0.71, 0.06)}" fill="#FFFFFF" fill-opacity=".11"/>`;
}

export function renderClearGlass(area) {
  return [renderRect(area, '#CFE9F7', 0, 0.16), renderReflection(area), renderFrame(area, '#9DB4C4', 4)];
}

export function renderDisplay(area, text, color = ICE) {
  const [x, y, width, height] = area;
  return [
    renderRect(area, GLASS, height * 0.16),
    renderText(text, [x + width / 2, y + height / 2], height * 0.68, color),
  ];
}

/** Renders the brand's name plate, `width` wide and centred on [x, y]. */
export function renderBadge(brand, [x, y], width) {
  const height = width * 0.24;
  return [
    renderRect([x - width / 2, y - height / 2, width, height], brand.color, height * 0.2),
    renderText(brand.name.toUpperCase(), [x, y], width * 0.145, '#FFFFFF'),
  ];
}

export function renderButtons([x, y], radius, colors) {
  return colors.map((color, index) => [
    renderCircle([x + index * radius * 3.2, y], radius * 1.25, shadeColor(STEEL, 0.6)),
    renderCircle([x + index * radius * 3.2, y], radius, color),
  ]);
}

/** Renders a well in a top face: its back wall, left wall and, `depth` below, a floor of `floorColor`. */
export function renderWell(area, depth, floorColor = STEEL) {
  const [x, y, width, height] = area;
  const [viewX, viewY, viewZ] = VIEW_DIRECTION;
  const distance = Math.min(depth / viewY, height / -viewZ, width / viewX);
  const [shiftX, shiftY] = [distance * viewX, distance * -viewZ];
  return [
    renderRect(area, getGradient('front', shadeColor(STEEL, 0.82))),
    `<path d="M${x} ${y}l${shiftX} ${shiftY}V${y + height}H${x}Z" fill="${shadeColor(STEEL, 0.62)}"/>`,
    renderRect(
      [x + shiftX, y + shiftY, Math.max(width - shiftX, 0), Math.max(height - shiftY, 0)],
      getGradient('front', floorColor),
    ),
    renderFrame(area, shadeColor(STEEL, 1.24), Math.min(width, height) * 0.03, 6),
  ];
}
