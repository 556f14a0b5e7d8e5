import { commitFiles } from '../__tests__/support/gitFixtures';
import { clickButton, clickControl, expect, test } from './support/fixtures';
import { openCommit } from './support/repos';

test('a 5,000-line diff keeps under 150 rows mounted while it scrolls', async ({
  page,
  server,
}) => {
  const lines = Array.from({ length: 6000 }, (_, index) => `run(${index + 1});\n`);
  commitFiles(server, 'Add a script', { '/script.ts': lines.join('') });
  await openCommit(page, 'Add a script');
  await clickButton(page, 'script.ts');
  await page.getByText('run(1);').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(page.getByText('run(5000);')).toBeInViewport({ timeout: 1000 });
  }).toPass();

  expect(await page.getByTestId('code-line').count()).toBeLessThan(150);
});

test('an unwrapped diff scrolls sideways while its gap rows stay in place', async ({
  page,
  server,
}) => {
  const text = 'unchanged\n'.repeat(10);
  commitFiles(server, 'Add notes', { '/notes.txt': text });
  commitFiles(server, 'Edit notes', { '/notes.txt': `${text}${'wide '.repeat(40)}\n` });
  await openCommit(page, 'Edit notes');
  await clickButton(page, 'notes.txt');
  await clickButton(page, 'Diff options');
  await clickControl(page, 'switch', 'Wrap lines');
  await clickButton(page, 'Close');

  await page
    .getByTestId('code-line')
    .first()
    .hover({ position: { x: 100, y: 10 } });
  await page.mouse.wheel(600, 0);

  await expect(page.getByText('unchanged', { exact: true }).first()).not.toBeInViewport();
  await expect(page.getByText('7 unchanged lines')).toBeInViewport({ ratio: 1 });
});
