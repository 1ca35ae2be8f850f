/** Invented manufacturers and their accent colours. A product's title starts with its brand. */
export const BRAND_COLORS = {
  Aqualorn: '#0E7FB8',
  Ashvarn: '#B92D2B',
  Brazewell: '#D9631E',
  Calvetto: '#C8451F',
  Holdwick: '#8A2F6B',
  Isbrekk: '#1F5FB5',
  Kestwick: '#12837C',
  Quernley: '#2F8443',
  Rimewell: '#3A7F9E',
  Stellmoor: '#46546A',
  Torvesco: '#A5222F',
  Voltessa: '#3F4FC4',
};

export function getWarrantyMonths(brand) {
  return brand === 'Kestwick' || brand === 'Stellmoor' ? 12 : 24;
}
