import { decodeXML } from 'entities';
import { Parser } from 'saxen';
import yauzl from 'yauzl';
import { createFileError } from '../../../../platform/dataFiles/problems.js';

const MAX_XML_MEGABYTES = 400;

/** Some writers give every element a namespace prefix. */
const removePrefix = (name) => name.slice(name.indexOf(':') + 1);

async function mapXmlEntries(archive) {
  const entriesByPath = new Map();
  let byteCount = 0;
  for await (const entry of archive.eachEntry()) {
    if (!/\.(xml|rels)$/.test(entry.fileName)) continue;
    entriesByPath.set(`/${entry.fileName}`.toLowerCase(), entry);
    byteCount += entry.uncompressedSize;
  }
  if (byteCount <= MAX_XML_MEGABYTES * 2 ** 20) return entriesByPath;
  throw createFileError(
    `its sheets expand to more than the limit of ${MAX_XML_MEGABYTES} MB. Split it into several files`,
  );
}

/**
 * Returns `parsePart(path, { onOpenTag(name, getAttributes), onCloseTag?(name), onText?(text) })`, which streams one
 * XML part of the workbook in `bytes`. A part can be parsed once, so the size limit bounds the work.
 */
export async function openParts(bytes) {
  const archive = await yauzl.fromBufferPromise(bytes);
  const entriesByPath = await mapXmlEntries(archive);
  return async function parsePart(path, { onOpenTag, onCloseTag, onText }) {
    const entry = entriesByPath.get(path.toLowerCase());
    if (!entriesByPath.delete(path.toLowerCase())) throw new Error(`part ${path} is missing or used twice`);
    const parser = new Parser();
    parser.on('openTag', (name, getAttributes) => onOpenTag(removePrefix(name), getAttributes));
    parser.on('closeTag', (name) => onCloseTag?.(removePrefix(name)));
    // The decoder of saxen truncates a code point above U+FFFF.
    parser.on('text', (text) => onText?.(decodeXML(text)));
    parser.on('cdata', (text) => onText?.(text));
    for await (const xml of (await archive.openReadStreamPromise(entry)).setEncoding('utf8'))
      parser.write(xml);
    parser.end();
  };
}
