import { en } from '../en';
import { ja } from '../ja';

function extractPlaceholders(entry: string | object): unknown {
  if (typeof entry === 'string') return (entry.match(/\{\{\w+\}\}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(entry).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

it('uses the same placeholders in both languages', () => {
  expect(extractPlaceholders(ja)).toEqual(extractPlaceholders(en));
});
