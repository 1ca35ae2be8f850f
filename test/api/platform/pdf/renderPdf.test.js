import { extractText } from 'unpdf';
import { renderPdf } from '../../../../server/platform/pdf/renderPdf.js';

const TEMPLATE_URL = new URL('./testTemplate.js', import.meta.url);

async function renderText(fields) {
  const bytes = await renderPdf(
    { title: 'Test', number: 'T-1', issuedAt: new Date(), ...fields },
    TEMPLATE_URL,
  );
  return (await extractText(new Uint8Array(bytes), { mergePages: true })).text;
}

test("a module's own template is drawn in another process", async () => {
  const [, processId] = /Process (\d+)\./.exec(await renderText());
  expect(Number(processId)).not.toBe(process.pid);
});

test.each([
  ['exception', /injected fault/],
  ['exit', /exited/],
])("a worker's %s fails only its own document", async (fault, expectedMessage) => {
  const [failure, success] = await Promise.allSettled([renderText({ fault }), renderText()]);
  expect(failure.reason.message).toMatch(expectedMessage);
  expect(success.value).toContain('Page 1 of 1');
});
