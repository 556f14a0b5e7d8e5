import {
  normalizeTitle,
  suggestTitle,
  validateCreateForm,
} from '../../src/features/pullRequests/model/createForm';

const VALID_FORM = {
  repositoryId: 'web',
  sourceBranch: 'topic',
  targetBranch: 'main',
  title: 'Fix',
};

test('accepts a title and a description at their length limits', () => {
  const form = { ...VALID_FORM, title: 'x'.repeat(400) };

  expect(validateCreateForm(form, 'x'.repeat(4000))).toEqual({});
});

test.each([
  ['repository', 'repositoryRequired', { repositoryId: '' }],
  ['sourceBranch', 'branchRequired', { sourceBranch: '' }],
  ['targetBranch', 'sameBranch', { targetBranch: 'topic' }],
  ['title', 'titleRequired', { title: ' \r\n' }],
  ['title', 'titleTooLong', { title: 'x'.repeat(401) }],
])('reports %s as %s', (field, errorCode, overrides) => {
  expect(validateCreateForm({ ...VALID_FORM, ...overrides }, '')).toEqual({ [field]: errorCode });
});

test('refuses a description over 4,000 characters', () => {
  expect(validateCreateForm(VALID_FORM, 'x'.repeat(4001)).description).toBe('descriptionTooLong');
});

test('puts a pasted title on one line', () => {
  expect(normalizeTitle(' Fix the\r\ncart\n')).toBe('Fix the cart');
});

test('suggests a title from the last segment of the branch name', () => {
  expect(suggestTitle('users/maya/fix_cart-total')).toBe('Fix cart total');
});
