import { listCategories } from './categories';

describe('listCategories', () => {
  it.each([
    ['person', ['medical', 'insurance', 'id', 'school', 'travel', 'legal', 'vehicle', 'home']],
    ['pet', ['petCare', 'medical', 'insurance', 'travel', 'legal']],
    ['home', ['home', 'medical', 'insurance', 'legal', 'vehicle']],
  ])('lists the categories of a %s in display order', (kind, expected) => {
    expect(listCategories(kind, [])).toEqual(expected);
  });

  it('omits hidden categories', () => {
    expect(listCategories('pet', ['petCare', 'legal'])).toEqual(['medical', 'insurance', 'travel']);
  });
});
