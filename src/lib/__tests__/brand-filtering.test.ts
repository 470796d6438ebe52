import { filterBrands } from '@/src/lib/brand-filtering';
import { EMPTY_BRAND_FILTER } from '@/src/lib/domain';

const BRANDS = [
  { id: '1', name: 'Zest 100%', category: 'food', isNew: true },
  { id: '2', name: 'Éclat', category: 'beauty', isNew: true },
  { id: '3', name: 'apricot', category: 'food', isNew: false },
];

function listNames(brands, filter = {}) {
  return filterBrands(brands, { ...EMPTY_BRAND_FILTER, ...filter }).map(({ name }) => name);
}

test('brands are ordered by name, ignoring case and accents', () => {
  expect(listNames(BRANDS)).toEqual(['apricot', 'Éclat', 'Zest 100%']);
});

test('a brand cached by several queries is listed once', () => {
  expect(listNames([...BRANDS, { ...BRANDS[0] }])).toHaveLength(3);
});

test.each([
  [{ searchText: ' ECL ' }, ['Éclat']],
  [{ searchText: '%' }, ['Zest 100%']],
  [{ category: 'food' }, ['apricot', 'Zest 100%']],
  [{ isNewOnly: true }, ['Éclat', 'Zest 100%']],
  [{ category: 'food', isNewOnly: true }, ['Zest 100%']],
  [{ category: 'beauty', searchText: 'zest' }, []],
])('the filter %j keeps %j', (filter, expected) => {
  expect(listNames(BRANDS, filter)).toEqual(expected);
});
