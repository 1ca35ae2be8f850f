export const offerSection = { label: 'Offers', path: '/offers', routes: [] };
