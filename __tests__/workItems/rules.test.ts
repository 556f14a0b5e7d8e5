import { getDefaultType } from '../../src/features/workItems/editor/model/defaultType';
import { TITLE_FIELD } from '../../src/features/workItems/editor/model/editorFields';
import { parseFieldText } from '../../src/features/workItems/editor/model/fieldText';
import { getDoneStateNames } from '../../src/features/workItems/list/model/filters';
import { parseSearch } from '../../src/features/workItems/list/model/search';
import { FIELD } from '../../src/features/workItems/model/fieldNames';
import { parseDecimal } from '../../src/features/workItems/model/parseDecimal';
import { getAllowedStates } from '../../src/features/workItems/model/process';
import { quoteWiqlString } from '../../src/features/workItems/model/wiql';

function createField(dataType, referenceName = 'Custom.Field') {
  return { referenceName, name: 'Field', dataType, isRequired: false, allowedValues: [] };
}

function createType(name, category) {
  return { name, isCreatable: true, categories: [`Microsoft.${category}Category`] };
}

test('doubles the quotes of a WIQL literal and leaves its backslashes', () => {
  expect(quoteWiqlString("Shop\\O'Brien")).toBe("'Shop\\O''Brien'");
});

test.each([
  ['1.5', 1.5],
  [' 1,5 ', 1.5],
  [',5', 0.5],
  ['0,125', 0.125],
  ['１．５', 1.5],
])('reads "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', '2h', '1e3', '0x10', '1.2.3', '1,000'])('refuses "%s" as a number', text => {
  expect(parseDecimal(text)).toBeUndefined();
});

test.each([
  ['#123', { workItemId: 123, words: [] }],
  ['＃１２３', { workItemId: 123, words: [] }],
  ['https://dev.azure.com/northwind/Web/_workitems/edit/123/', { workItemId: 123, words: [] }],
  ['404', { workItemId: 404, words: ['404'] }],
  ['99999999999', { words: ['99999999999'] }],
  ['"can’t  pay"', { words: ['can', 't', 'pay'] }],
])('parses the search %s', (searchText, expected) => {
  expect(parseSearch(searchText, 'northwind')).toEqual(expected);
});

test("does not take the id from another organization's link", () => {
  const link = 'https://dev.azure.com/fabrikam/Web/_workitems/edit/102';

  expect(parseSearch(link, 'northwind').workItemId).toBeUndefined();
});

test('accepts a title of 255 characters', () => {
  expect(parseFieldText(TITLE_FIELD, 'a'.repeat(255))).toEqual({ value: 'a'.repeat(255) });
});

test('refuses a title of 256 characters', () => {
  expect(parseFieldText(TITLE_FIELD, 'a'.repeat(256))).toEqual({ error: 'tooLong' });
});

test('joins the lines of a pasted title', () => {
  expect(parseFieldText(TITLE_FIELD, ' Fix \r\nlogin\n')).toEqual({ value: 'Fix login' });
});

test('splits tags at any separator and drops duplicates', () => {
  const field = createField('plainText', FIELD.tags);

  expect(parseFieldText(field, 'Cart, cart; 支付，Gift cards,')).toEqual({
    value: 'Cart; 支付; Gift cards',
  });
});

test('reads a date as the start of that local day', () => {
  expect(parseFieldText(createField('dateTime'), '2027/3/31')).toEqual({
    value: new Date(2027, 2, 31).toISOString(),
  });
});

test.each([
  ['1.5', 'notInteger', createField('integer')],
  ['two', 'notNumber', createField('double')],
  ['-1', 'negative', createField('double', FIELD.remainingWork)],
  ['2027-02-30', 'notDate', createField('dateTime')],
  ['Done', 'notAllowed', { ...createField('string', FIELD.state), allowedValues: ['New'] }],
])('refuses "%s" with the error %s', (text, error, field) => {
  expect(parseFieldText(field, text)).toEqual({ error });
});

test('allows only the states that the workflow reaches from the current one', () => {
  const states = ['New', 'Active', 'Closed'].map(name => ({ name }));

  const allowedStates = getAllowedStates({ states, transitions: { New: ['Active'] } }, 'New');

  expect(allowedStates).toEqual([{ name: 'New' }, { name: 'Active' }]);
});

test('counts a state as done only when it is done in every type', () => {
  const types = [
    { states: [{ name: 'Resolved', category: 'Completed' }] },
    { states: [{ name: 'Resolved', category: 'InProgress' }] },
    { states: [{ name: 'Shipped', category: 'Completed' }] },
  ];

  expect(getDoneStateNames(types)).toEqual(['Shipped']);
});

test.each([
  ['Epic', 'Issue'],
  ['Issue', 'Task'],
  ['Task', 'Task'],
])('gives a child of a Basic %s the type %s', (parentTypeName, expectedName) => {
  const types = [
    createType('Epic', 'Epic'),
    createType('Issue', 'Requirement'),
    createType('Task', 'Task'),
  ];

  expect(getDefaultType(types, parentTypeName).name).toBe(expectedName);
});
