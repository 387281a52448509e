import {
  buildSelectionTree,
  getNodeSelection,
  listVisibleNodes,
  setNodeChecked,
} from './selectionTree';

const tree = buildSelectionTree([
  {
    code: 'medical',
    label: 'Medical',
    sections: [
      { code: 'allergy', label: 'Allergies', items: [{ id: 'latex', title: 'Latex' }] },
      { code: 'condition', label: 'Conditions', items: [{ id: 'asthma', title: 'Asthma' }] },
    ],
  },
]);
const [medicalNode] = tree;

function listVisibleTitles(expandedKeys) {
  return listVisibleNodes(tree, expandedKeys).map(({ title }) => title);
}

it('lists the children of an expanded node after it', () => {
  expect(listVisibleTitles(['category:medical', 'section:allergy'])).toEqual([
    'Medical',
    'Allergies',
    'Latex',
    'Conditions',
  ]);
});

it('hides an expanded section while its category is collapsed', () => {
  expect(listVisibleTitles(['section:allergy'])).toEqual(['Medical']);
});

it.each([
  [[], { checked: false, countLabel: '2' }],
  [['latex', 'passport'], { checked: 'mixed', countLabel: '1 of 2' }],
  [['latex', 'asthma'], { checked: true, countLabel: '2' }],
])('derives the state of a category from selectedIds %j', (selectedIds, expected) => {
  expect(getNodeSelection(medicalNode, selectedIds)).toEqual(expected);
});

it('selects every item of a checked node once', () => {
  expect(setNodeChecked(medicalNode, true, ['latex'])).toEqual(['latex', 'asthma']);
});

it('keeps the items of other nodes when a node is unchecked', () => {
  expect(setNodeChecked(medicalNode, false, ['latex', 'passport'])).toEqual(['passport']);
});
