import fc from 'fast-check';
import { DomUtils, parseDocument } from 'htmlparser2';
import {
  serializeRichText,
  toRichTextInput,
} from '../../src/features/workItems/editor/richText/richTextInput';

const IDENTITY_ID = '86ed6b9f-3fd5-b0ec-39c9-0a021fbc2e8b';
const MENTION_HTML = `<a href="#" data-vss-mention="version:2.0,${IDENTITY_ID}">@Maya Okafor</a>`;
const IMAGE_URL = 'https://dev.azure.com/northwind/_apis/wit/attachments/1?fileName=cart_(1).png';

function toInput(content, format = 'html') {
  return toRichTextInput(content, format, () => 'Maya Okafor');
}

function convertBothWays(html) {
  return serializeRichText(toInput(html), 'html').replace(/>\n+/g, '>');
}

function getVisibleText(html) {
  return DomUtils.textContent(parseDocument(html)).replace(/\s/g, '');
}

test.each([
  ['lines', '<div>One</div><div>Two<br></div><div><br></div><div>Three</div>', 'One\nTwo\n\nThree'],
  ['emphasis that ends in a space', '<b>Expected: </b>a total', '**Expected:** a total'],
  ['a pasted font', '<span style="font-family:Calibri;color:black">Cart</span>', 'Cart'],
  ['an identifier', 'Set amount_in_cents', 'Set amount_in_cents'],
  ['a mention', `Ask ${MENTION_HTML}`, 'Ask @Maya Okafor'],
  ['an image', '<img src="data:image/png;base64,AAAA" alt="Cart">', '![Cart][image-1]'],
  ['a list beside its parent item', '<ul><li>A</li><ul><li>B</li></ul></ul>', '- A\n  - B'],
  ['a code block of lines', '<pre><div>if (a)</div><div>  b</div></pre>', '```\nif (a)\n  b\n```'],
])('shows %s as plain Markdown', (_name, html, expectedText) => {
  expect(toInput(html).text).toBe(expectedText);
});

test.each([
  ['a link', '<a href="https://dev.azure.com/northwind/_workitems/edit/7">the story</a>'],
  ['an image', `<img src="${IMAGE_URL}" alt="Cart">`],
  ["an image's size", `<img src="${IMAGE_URL}" alt="Cart" width="320" style="height:90px">`],
  ['a mention', MENTION_HTML],
  ['a work item mention', '<a href="/_workitems/edit/7" data-vss-mention="version:1.0">#7</a>'],
  ['bold text after code', 'Set <code>total</code> and <strong>save</strong> it'],
  ['underlining', '<u>today</u>'],
  ['a chosen color', '<span style="color:rgb(200, 38, 19)">wrong</span>'],
  ['text that looks like a tag', 'Return List&lt;b&gt; or &lt;br&gt;'],
  ['text that looks like Markdown', '1. *not* a [list](really)'],
  ['a nested list', '<ol start="3"><li>A<ul><li>B</li></ul></li></ol>'],
  [
    'a table with a header',
    '<table><thead><tr><th>A</th></tr></thead><tbody><tr><td>1 | 2</td></tr></tbody></table>',
  ],
  ['a table with merged cells', '<table><tbody><tr><td colspan="2">*A*</td></tr></tbody></table>'],
])('keeps %s when HTML is edited and saved', (_name, html) => {
  expect(convertBothWays(`<div>Before</div><div>${html}</div><div>After</div>`)).toContain(html);
});

test('saves the images of a stored draft that has no image sizes', () => {
  const draft = { text: '![Cart][image-1]', mentions: [], imageUrls: { 'image-1': IMAGE_URL } };

  expect(serializeRichText(draft, 'html')).toBe(`<p><img src="${IMAGE_URL}" alt="Cart"></p>`);
});

test('saves an edited Markdown field as Markdown, with its mentions', () => {
  const input = toInput(`Ask @<${IDENTITY_ID}> **today**`, 'markdown');

  const saved = serializeRichText({ ...input, text: 'Tell @Maya Okafor **today**' }, 'markdown');

  expect(saved).toBe(`Tell @<${IDENTITY_ID}> **today**`);
});

test('keeps the text of any nesting of tags and punctuation', () => {
  const wrapInTag = (tagNames, content) =>
    fc
      .tuple(fc.constantFrom(...tagNames), content)
      .map(([tag, html]) => `<${tag}>${html}</${tag}>`);
  const joinSome = content => fc.array(content, { maxLength: 4 }).map(parts => parts.join(''));
  const text = fc.constantFrom(
    ' ',
    ...'cart 购物 * _ ` # - 1. [ ] | ~ \\ : &lt;b&gt; &amp;'.split(' '),
  );
  const leaf = joinSome(fc.oneof(text, text, fc.constantFrom('<br>', '&nbsp;')));
  const inlineTags = ['b', 'i', 's', 'u', 'span', 'code'];
  const inline = joinSome(
    fc.oneof(leaf, wrapInTag(inlineTags, leaf), wrapInTag(inlineTags, wrapInTag(inlineTags, leaf))),
  );
  const block = fc.oneof(
    wrapInTag(['div', 'p', 'h2', 'blockquote'], inline),
    wrapInTag(['ul', 'ol'], joinSome(wrapInTag(['li'], inline))),
  );

  fc.assert(
    fc.property(joinSome(block), html => {
      expect(getVisibleText(convertBothWays(html))).toBe(getVisibleText(html));
    }),
    { seed: 7, numRuns: 500 },
  );
});
