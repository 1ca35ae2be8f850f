/** Reads the forms that the back office renders. */

const ENTITIES = { '&amp;': '&', '&lt;': '<', '&quot;': '"' };
const CONTROL_PATTERN = /<input([^<]*)\/>|<(textarea|select)([^>]*)>(.*?)<\/\2>/gs;

const decodeText = (text) => text.replace(/&\w+;/g, (entity) => ENTITIES[entity]);

function parseAttributes(source) {
  const matches = [...source.matchAll(/ ([\w-]+)(?:="([^"]*)")?/g)];
  return Object.fromEntries(matches.map(([, name, value = '']) => [name, decodeText(value)]));
}

function readControl([, inputSource, tagName, source, content]) {
  const attributes = parseAttributes(inputSource ?? source);
  if (tagName === 'textarea') return { ...attributes, value: decodeText(content).replace(/\r?\n/g, '\r\n') };
  if (tagName !== 'select') return { value: attributes.type === 'checkbox' ? 'on' : '', ...attributes };
  const options = [...content.matchAll(/<option([^>]*)>/g)].map((match) => parseAttributes(match[1]));
  return { ...attributes, value: (options.find((option) => 'selected' in option) ?? options[0]).value };
}

export function readFields(pageHtml, actionPath, isIncluded) {
  const formHtml = pageHtml.split(/<\/?form/).find((part) => part.includes(` action="${actionPath}"`));
  if (!formHtml) throw new Error(`the page has no form with action ${actionPath}`);
  const controls = [...formHtml.matchAll(CONTROL_PATTERN)].map(readControl).filter(isIncluded);
  return Object.fromEntries(controls.map(({ name, value }) => [name, value]));
}

/** Returns what a browser would post from the first form in `pageHtml` with the action `actionPath`. */
export function readFormFields(pageHtml, actionPath) {
  return readFields(
    pageHtml,
    actionPath,
    (control) => 'checked' in control || !['checkbox', 'radio', 'file'].includes(control.type),
  );
}
