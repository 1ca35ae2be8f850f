import { ProductScreen } from './ProductScreen.js';

export const productScreens = { Product: { component: ProductScreen, path: 'p/:productId' } };
