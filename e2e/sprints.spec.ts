import { getIterations } from '../dev/server/workItems/classification';
import { openSprintList } from './support/boards';
import { expect, test } from './support/fixtures';

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('shows the calendar days of a sprint', async ({ page, server }) => {
      const iteration = getIterations(server.getProject('Storefront')).find(
        ({ name }) => name === 'Sprint 23',
      );
      iteration.startDate = '2025-01-06T00:00:00Z';
      iteration.finishDate = '2025-01-17T00:00:00Z';

      await openSprintList(page);

      await expect(page.getByText('Jan 6, 2025 – Jan 17, 2025')).toBeVisible();
    });
  });
}
