export const serviceFormSection = { label: 'Returns and claims', path: '/forms', routes: [] };
