import { createMatchKey, createSearchPredicate, createSortKey } from './textKeys';

function sortNaturally(texts) {
  return [...texts].sort((left, right) => (createSortKey(left) < createSortKey(right) ? -1 : 1));
}

describe('createMatchKey', () => {
  it.each([
    ['padding and case', 'AHU-01', ' ahu-01 '],
    ['the case of an accented letter', 'É1', 'é1'],
    ['Unicode normalization', '\u00e91', 'e\u03011'],
  ])('ignores %s', (_name, left, right) => {
    expect(createMatchKey(left)).toBe(createMatchKey(right));
  });

  it('distinguishes accents', () => {
    expect(createMatchKey('é1')).not.toBe(createMatchKey('e1'));
  });
});

describe('createSortKey', () => {
  it('orders numbers by value', () => {
    expect(sortNaturally(['P-10', 'P-2', 'p-004', 'P-0'])).toEqual(['P-0', 'P-2', 'p-004', 'P-10']);
  });

  it('orders a text before its extensions', () => {
    expect(sortNaturally(['P-1 a', 'P-1'])).toEqual(['P-1', 'P-1 a']);
  });

  it('differs for codes that differ only in leading zeros', () => {
    expect(createSortKey('P-01')).not.toBe(createSortKey('P-1'));
  });
});

describe('createSearchPredicate', () => {
  it('matches terms in any order, ignoring accents', () => {
    expect(createSearchPredicate('koeling cafe')('Café koeling')).toBe(true);
  });

  it('requires every term', () => {
    expect(createSearchPredicate('cafe pump')('Café koeling')).toBe(false);
  });
});
