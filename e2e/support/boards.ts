import { clickButton, clickControl, openProjectTab } from './fixtures';

export function getCard(page, columnName, title) {
  return page.getByTestId(`board-column-${columnName}`).getByRole('button', { name: title });
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Holds the mouse on a card until its lifted copy shows, and returns the mouse position. */
export async function liftCard(page, columnName, title) {
  const center = await getCenter(getCard(page, columnName, title));
  await page.mouse.move(center.x, center.y);
  await page.mouse.down();
  await page.getByTestId('lifted-card').waitFor();
  return center;
}

export async function openSprintList(page, projectName) {
  await openProjectTab(page, 'Boards', projectName);
  await clickControl(page, 'tab', 'Sprints');
}

export async function openSprint(page, sprintName, projectName) {
  await openSprintList(page, projectName);
  await clickButton(page, sprintName);
}
