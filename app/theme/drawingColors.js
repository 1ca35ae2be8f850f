/** The materials of the configurator's drawing. Like a product image, it is on a pale tile in both schemes. */
export const drawingColors = {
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
  foods: ['#E8663C', '#7DB954', '#F3D27A'],
  floorShadow: 'rgba(60, 30, 100, 0.12)',
  dimension: '#5A5566',
};
