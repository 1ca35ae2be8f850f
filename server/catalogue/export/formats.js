export const EXPORT_FORMAT_LABELS = { xlsx: 'Excel workbook', json: 'JSON' };
export const EXPORT_FORMATS = Object.keys(EXPORT_FORMAT_LABELS);
