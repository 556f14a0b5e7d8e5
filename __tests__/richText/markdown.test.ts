import { convertMarkdownToHtml } from '../../src/shared/richText/markdown';

const IDENTITY_ID = '6f1c2a9e-3b4d-4c5e-8f70-1a2b3c4d5e6f';

test.each([
  ['Return List<string> here', '<p>Return List&lt;string&gt; here</p>'],
  ['Use Map<B, Table>', '<p>Use Map&lt;B, Table&gt;</p>'],
  ['<your name>', '<p>&lt;your name&gt;</p>'],
  ['Wrap it in a <div> first', '<p>Wrap it in a &lt;div&gt; first</p>'],
  ['<script>alert(1)</script>', '<p>&lt;script&gt;alert(1)&lt;/script&gt;</p>'],
  ['<div>List<string></div>', '<div>List&lt;string></div>'],
])('keeps the angle brackets of %s as text', (markdown, expectedHtml) => {
  expect(convertMarkdownToHtml(markdown).trim()).toBe(expectedHtml);
});

test('passes known HTML elements through', () => {
  expect(convertMarkdownToHtml('One<br><u>two</u>')).toBe('<p>One<br><u>two</u></p>\n');
});

test('links a URL in angle brackets', () => {
  expect(convertMarkdownToHtml('<https://a.example>')).toContain('<a href="https://a.example">');
});

test('converts a mention in any letter case to the HTML form', () => {
  const html = convertMarkdownToHtml(`Ask @<${IDENTITY_ID.toUpperCase()}>`, {
    getMentionName: () => 'R&D <Ops>',
  });

  expect(html).toBe(
    `<p>Ask <a href="#" data-vss-mention="version:2.0,${IDENTITY_ID}">@R&amp;D &lt;Ops&gt;</a></p>\n`,
  );
});

test('leaves a mention inside code as text', () => {
  expect(convertMarkdownToHtml(`\`@<${IDENTITY_ID}>\``)).not.toContain('data-vss-mention');
});

test.each(['\n', '\r\n'])('keeps the line break %j', lineBreak => {
  expect(convertMarkdownToHtml(`One${lineBreak}two`)).toBe('<p>One<br>two</p>\n');
});

test('joins the lines of a reflowed paragraph', () => {
  expect(convertMarkdownToHtml('One\ntwo', { isReflowed: true })).toBe('<p>One\ntwo</p>\n');
});
