export const quoteSection = { label: 'Quotes', path: '/quotes', routes: [] };
