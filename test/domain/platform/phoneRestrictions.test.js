import { ESLint } from 'eslint';
import lintConfig from '../../../eslint.config.js';

const eslint = new ESLint({ overrideConfigFile: true, overrideConfig: lintConfig });

async function lintExpression(filePath, expression) {
  const source = `export function readValue({ value, Text }) { return [value, Text, ${expression}]; }`;
  const [{ messages }] = await eslint.lintText(source, { filePath });
  return messages.map(({ ruleId }) => ruleId);
}

describe.each(['domain/platform/example.js', 'app/api/example.js', 'app/screens/example.js'])(
  'in %s',
  (filePath) => {
    test.each([
      "value.toFormat('cccc d MMMM')",
      'value.toFormat(`d LLL`)',
      'value.weekdayLong',
      'value.toSorted()',
      'value.union(value)',
      'value.values().map(String)',
      'Object.groupBy(value, String)',
      "new Intl.ListFormat('en-GB')",
    ])('%s is refused', async (expression) => {
      expect(await lintExpression(filePath, expression)).toEqual(['no-restricted-syntax']);
    });

    test.each([
      "value.toFormat('EEEE d MMMM')",
      'Object.values(value).map(String)',
      'String(value.difference)',
      "new Intl.NumberFormat('en-GB')",
    ])('%s is accepted', async (expression) => {
      expect(await lintExpression(filePath, expression)).toEqual([]);
    });

    test('a global that only Node and browsers have is refused', async () => {
      expect(await lintExpression(filePath, 'crypto.randomUUID()')).toEqual(['no-undef']);
    });
  },
);

test.each(['<Text aria-live="polite" />', '<Text role="alert" />', "'logo-apple'"])(
  'a screen may not use %s',
  async (expression) => {
    expect(await lintExpression('app/screens/example.js', expression)).toEqual(['no-restricted-syntax']);
  },
);
