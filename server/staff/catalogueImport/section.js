export const catalogueImportSection = { label: 'Catalogue', path: '/catalogue', routes: [] };
