export const POWER_TYPE_LABELS = {
  electric: 'Electric',
  gas: 'Gas',
  dualFuel: 'Dual fuel',
  none: 'No power needed',
};
