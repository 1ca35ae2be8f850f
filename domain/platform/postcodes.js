const POSTCODE_AREAS = new Set(
  `AB AL B BA BB BD BF BH BL BN BR BS BT BX CA CB CF CH CM CO CR CT CV CW DA DD DE DG DH DL DN DT DY E EC EH
  EN EX FK FY G GL GU GY HA HD HG HP HR HS HU HX IG IM IP IV JE KA KT KW KY L LA LD LE LL LN LS LU M ME MK ML
  N NE NG NN NP NR NW OL OX PA PE PH PL PO PR RG RH RM S SA SE SG SK SL SM SN SO SP SR SS ST SW SY TA TD TF
  TN TQ TR TS TW UB W WA WC WD WF WN WR WS WV YO ZE`.split(/\s+/),
);

const CHANNEL_ISLANDS_AREAS = ['GY', 'JE'];

const POSTCODE_PATTERN = /^([A-Z]{1,2})(\d{1,2}|\d[A-Z])(\d[ABD-HJLNP-UW-Z]{2})$/;
const POSTCODE_RANGE_PATTERN = /^([A-Z]{1,2})(?:(\d{1,2})(?:-(\d{1,2}))?)?$/;

/** Returns `{ area, district, formatted }` for a UK postcode in any case and spacing, or null. */
export function parsePostcode(text) {
  const [, area, district, inwardCode] = POSTCODE_PATTERN.exec(text.replace(/\s/g, '').toUpperCase()) ?? [];
  if (!POSTCODE_AREAS.has(area)) return null;
  return { area, district: parseInt(district, 10), formatted: `${area}${district} ${inwardCode}` };
}

/** Parses an area ("IV"), a district ("PO30") or a district range ("PA20-80"). Returns null otherwise. */
export function parsePostcodeRange(text) {
  const [, area, first, last] = POSTCODE_RANGE_PATTERN.exec(text) ?? [];
  if (!POSTCODE_AREAS.has(area) || Number(first) > Number(last)) return null;
  return { area, firstDistrict: Number(first ?? 0), lastDistrict: Number(last ?? first ?? 99) };
}

/** The Channel Islands are outside the UK VAT area; the Isle of Man is inside it. */
export function isOutsideVatArea(postcode) {
  return CHANNEL_ISLANDS_AREAS.includes(parsePostcode(postcode)?.area);
}
