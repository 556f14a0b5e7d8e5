import { render, screen, userEvent } from '@testing-library/react-native';
import { initializeI18n } from '../../src/i18n';
import { LinkContext } from '../../src/shared/navigation/LinkContext';
import { RichText } from '../../src/shared/richText';
import { darkColors, darkTheme, fonts, ThemeContext } from '../../src/shared/theme';

beforeAll(initializeI18n);

function renderRichText(content, props = {}) {
  const openLink = jest.fn();
  render(
    <ThemeContext value={darkTheme}>
      <LinkContext value={openLink}>
        <RichText content={content} format="html" {...props} />
      </LinkContext>
    </ThemeContext>,
  );
  return { openLink };
}

test("replaces an author's color and font with the theme's", () => {
  renderRichText('<span style="color: black; font-family: Calibri; font-size: 8pt">Pasted</span>');

  expect(screen.getByText('Pasted')).toHaveStyle({
    color: darkColors.text,
    fontFamily: fonts.regular,
    fontSize: 15,
  });
});

test.each([
  ['<b>Text</b>', fonts.semiBold],
  ['<span style="font-weight:700">Text</span>', fonts.semiBold],
  ['<em>Text</em>', fonts.italic],
  ['<code>Text</code>', fonts.code],
])('shows %s in %s', (html, fontFamily) => {
  renderRichText(html);

  expect(screen.getByText('Text')).toHaveStyle({ fontFamily });
});

test.each(['font', 'o:p', 'details', 'label'])('keeps the text of a %s element', tagName => {
  renderRichText(`<${tagName}>Text</${tagName}>`);

  expect(screen.getByText('Text')).toBeOnTheScreen();
});

test('hides scripts and style sheets', () => {
  renderRichText('<style>p { margin: 0 }</style><script>run()</script><p>Text</p>');

  expect(screen.root).toHaveTextContent('Text');
});

test.each(['#123', '!45', 'https://a.example/b?c=1'])('opens %s from plain text', async link => {
  const { openLink } = renderRichText(`<p>Fixed (see ${link}).</p>`);

  await userEvent.press(screen.getByRole('link', { name: link }));

  expect(openLink).toHaveBeenCalledWith(link);
});

test.each(['<code>#123</code>', 'color #123abc', 'C#7', 'Done!45'])('links nothing in %s', html => {
  renderRichText(html);

  expect(screen.queryByRole('link')).not.toBeOnTheScreen();
});

test('passes a relative link to onRelativeLinkPress', async () => {
  const onRelativeLinkPress = jest.fn();
  renderRichText('[Setup](docs/setup.md)', { format: 'markdown', onRelativeLinkPress });

  await userEvent.press(screen.getByRole('link', { name: 'Setup' }));

  expect(onRelativeLinkPress).toHaveBeenCalledWith('docs/setup.md');
});

test('shows the state of each task in a task list', () => {
  renderRichText('- [x] Build\n- [ ] Ship', { format: 'markdown' });

  const labels = screen.getAllByRole('img').map(checkbox => checkbox.props['aria-label']);
  expect(labels).toEqual(['Done', 'Not done']);
});

test('keeps the lines and indentation of a code block made of div elements', () => {
  renderRichText('<pre><code><div>if (a)</div><div>  b();</div></code></pre>');

  expect(screen.getByText(/if/).props.children).toBe('if (a)\n  b();');
});

test('shows the rest of a long document on request', async () => {
  renderRichText(`${'<p>Filler</p>'.repeat(100)}<p>The end</p>`);
  expect(screen.queryByText('The end')).not.toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Show more' }));

  expect(screen.getByText('The end')).toBeOnTheScreen();
});
