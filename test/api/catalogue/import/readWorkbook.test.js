import { expect, test } from '@jest/globals';
import { zipSync } from 'fflate';
import { readSheets } from '../../../../server/catalogue/import/spreadsheets/workbook/readWorkbook.js';

const RELATIONSHIPS = ['worksheet', 'styles', 'sharedStrings', 'chartsheet'].map(
  (type) => `<Relationship Id="${type}" Type="relationships/${type}" Target="/xl/${type}.xml"/>`,
);
const STYLES = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="[$-809]dd\\ mmmm\\ yyyy;@"/>
  <numFmt numFmtId="165" formatCode="0 &quot;days&quot;;[Red]0"/></numFmts>
  <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
  <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/><xf numFmtId="165"/></cellXfs></styleSheet>`;

async function readRows(cellXml, workbookProperties = '') {
  const parts = {
    '_rels/workbook.xml.rels': `<Relationships>${RELATIONSHIPS.join('')}</Relationships>`,
    'workbook.xml': `<workbook>${workbookProperties}<sheets><sheet name="Chart" r:id="chartsheet"/>
      <sheet name="Range" r:id="worksheet"/></sheets></workbook>`,
    'styles.xml': STYLES,
    'sharedStrings.xml':
      '<sst><si><t/></si><si><r><t>Gas </t></r><r><t>hob</t></r><rPh><t>x</t></rPh></si></sst>',
    'worksheet.xml': `<worksheet><sheetData><row>${cellXml}</row></sheetData></worksheet>`,
  };
  const entries = Object.entries(parts).map(([path, xml]) => [
    `xl/${path}`,
    Uint8Array.from(Buffer.from(xml)),
  ]);
  return (await readSheets(Buffer.from(zipSync(Object.fromEntries(entries)))))[0].rows;
}

test.each([
  ['<c r="A1" t="s"><v>1</v></c>', 'Gas hob'],
  [
    '<c r="A1" t="inlineStr"><is><t> A &amp; B&#128293;_x000D_C_x005F_x0041_</t></is></c>',
    'A & B🔥\rC_x0041_',
  ],
  ['<x:c r="A1">\n <x:f>2*3</x:f>\n <x:v>6</x:v>\n</x:c>', 6],
  ['<c r="A1" t="b"><v>0</v></c>', false],
  ['<c r="A1" s="0"><v>46418</v></c>', 46_418],
  ['<c r="A1" s="1"><v>46418</v></c>', new Date('2027-01-31')],
  ['<c r="A1" s="2"><v>46418</v></c>', new Date('2027-01-31')],
  ['<c r="A1" s="3"><v>5</v></c>', 5],
  ['<c r="A1" t="d"><v>2027-07-01T00:00:00</v></c>', new Date('2027-07-01')],
])('reads %j', async (cellXml, expectedValue) => {
  expect(await readRows(cellXml)).toEqual([[expectedValue]]);
});

test('reads a date that counts from 1904', async () => {
  const rows = await readRows('<c r="A1" s="1"><v>44956</v></c>', '<workbookPr date1904="1"/>');
  expect(rows).toEqual([[new Date('2027-01-31')]]);
});

test('pads rows to the last filled column, and keeps multibyte text whole across chunks', async () => {
  const text = '£–é'.repeat(30_000);
  expect(await readRows(`<c r="B2" t="str"><v>${text}</v></c><c r="XFD9" s="1"/>`)).toEqual([
    [null, null],
    [null, text],
  ]);
});

test.each([
  ['<c r="A1000001"><v>1</v></c>', '1,000,000 rows'],
  ['<c r="A1" t="s"><v>2</v></c>', 'damaged'],
  ['<c r="A1"><v>1</c>', 'damaged'],
])('refuses %j', (cellXml, expectedCause) => expect(readRows(cellXml)).rejects.toThrow(expectedCause));
