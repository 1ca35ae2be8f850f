export const publicSectorSection = { label: 'Public sector', path: '/public-sector', routes: [] };
