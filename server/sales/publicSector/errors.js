export const publicSectorErrors = {
  already_public_sector: { status: 409, message: 'This is already a public sector account.' },
};
