import { cookingSpares, fryerSpares } from './cookingSpares.js';
import { counterSpares } from './counterSpares.js';
import { refrigerationSpares } from './refrigerationSpares.js';
import { washerSpares } from './washerSpares.js';

export const spares = {
  id: 'spares',
  name: 'Spare parts',
  coverSku: 'BRZ-SP-GV7',
  subcategories: [
    { id: 'cooking-spares', name: 'Range & oven parts', type: 'spare', products: cookingSpares },
    { id: 'fryer-spares', name: 'Fryer & grill parts', type: 'spare', products: fryerSpares },
    { id: 'refrigeration-spares', name: 'Refrigeration parts', type: 'spare', products: refrigerationSpares },
    { id: 'washer-spares', name: 'Warewasher parts', type: 'spare', products: washerSpares },
    { id: 'counter-spares', name: 'Coffee, prep & servery parts', type: 'spare', products: counterSpares },
  ],
};
