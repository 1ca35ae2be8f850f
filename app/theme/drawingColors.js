import { fixedColors } from './colors.js';

/** The palette of `renderDrawing`. Like a product image, a drawing is on a pale tile in both schemes. */
export const drawingColors = {
  brand: fixedColors.brand,
  accent: fixedColors.accent,
  steelHighlight: '#FFFFFF',
  steelLight: '#EDEFF4',
  steel: '#D5D9E2',
  steelShade: '#B4BAC8',
  outline: '#7E8496',
  cavity: '#6A7083',
  iron: '#2C2A36',
  ironLight: '#575566',
  flame: '#3D8BFF',
  heat: '#FF6B3D',
  oil: '#F5B93B',
  water: '#8FD0F5',
  copper: '#D98549',
  foodRed: '#E8663C',
  foodGreen: '#7DB954',
  foodYellow: '#F3D27A',
  floorShadow: '#3C1E64',
  dimension: '#5A5566',
};
