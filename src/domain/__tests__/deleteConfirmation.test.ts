import { isDeleteConfirmation } from '../deleteConfirmation';

it.each(['DELETE', 'ＤＥＬＥＴＥ', ' DELETE　', 'delete'])('accepts "%s"', (text) => {
  expect(isDeleteConfirmation(text)).toBe(true);
});

it.each(['', 'DELET', 'DELETE ALL'])('rejects "%s"', (text) => {
  expect(isDeleteConfirmation(text)).toBe(false);
});
