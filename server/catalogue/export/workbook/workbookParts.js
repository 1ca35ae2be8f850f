/** The parts of an Office Open XML workbook other than its worksheets. */

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
export const SHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIP_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const FIRST_CUSTOM_FORMAT_ID = 164;

/** Style 0 is the default. The styles after this one have the workbook's number formats, in order. */
export const HEADING_STYLE_INDEX = 1;

export const getSheetPath = (index) => `worksheets/sheet${index + 1}.xml`;

function buildRelationships(parts) {
  const elements = parts.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${elements.join('')}</Relationships>`;
}

function buildContentTypes(parts) {
  const overrides = [{ type: 'sheet.main', path: 'workbook.xml' }, ...parts].map(
    ({ type, path }) => `<Override PartName="/xl/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
  );
  return `<Types xmlns="${PACKAGE_NAMESPACE}/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>${overrides.join('')}</Types>`;
}

function buildStyles(numberFormats) {
  const formats = numberFormats.map((code, index) => ({ code, id: FIRST_CUSTOM_FORMAT_ID + index }));
  const styles = [
    'numFmtId="0" fontId="0"',
    'numFmtId="0" fontId="1" applyFont="1"',
    ...formats.map(({ id }) => `numFmtId="${id}" fontId="0" applyNumberFormat="1"`),
  ].map((attributes) => `<xf ${attributes} fillId="0" borderId="0" xfId="0"/>`);
  const font = '<sz val="11"/><name val="Calibri"/>';
  return `<styleSheet xmlns="${SHEET_NAMESPACE}">
    <numFmts count="${formats.length}">${formats.map(({ id, code }) => `<numFmt numFmtId="${id}" formatCode="${code}"/>`).join('')}</numFmts>
    <fonts count="2"><font>${font}</font><font><b/>${font}</font></fonts>
    <fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
    <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
    <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
    <cellXfs count="${styles.length}">${styles.join('')}</cellXfs>
    <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>`;
}

/** Returns the XML of each part by its path, without the declaration. */
export function buildWorkbookParts(sheetNames, numberFormats) {
  const parts = [
    ...sheetNames.map((name, index) => ({ type: 'worksheet', path: getSheetPath(index) })),
    { type: 'styles', path: 'styles.xml' },
  ];
  const sheets = sheetNames.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return {
    '[Content_Types].xml': buildContentTypes(parts),
    '_rels/.rels': buildRelationships([{ type: 'officeDocument', path: 'xl/workbook.xml' }]),
    'xl/workbook.xml': `<workbook xmlns="${SHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
      <bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': buildRelationships(parts),
    'xl/styles.xml': buildStyles(numberFormats),
  };
}
