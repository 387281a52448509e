import { toggleItem } from './toggleItem';

const PROFILE = { row: { id: 'profile' }, parentId: null, isRecoveredWithParent: false };
const ALLERGY = { row: { id: 'allergy' }, parentId: 'profile', isRecoveredWithParent: true };
const VET = { row: { id: 'vet' }, parentId: 'profile', isRecoveredWithParent: true };
const DELETED_EARLIER = { row: { id: 'old' }, parentId: 'profile', isRecoveredWithParent: false };
const ITEMS = [PROFILE, ALLERGY, VET, DELETED_EARLIER];

it('selects a profile with the items that were deleted with it', () => {
  expect(toggleItem(ITEMS, [], PROFILE)).toEqual(['profile', 'allergy', 'vet']);
});

it('clears a profile with those items', () => {
  expect(toggleItem(ITEMS, ['profile', 'allergy', 'vet', 'old'], PROFILE)).toEqual(['old']);
});

it('clears the profile when one of its items is cleared', () => {
  expect(toggleItem(ITEMS, ['profile', 'allergy', 'vet'], VET)).toEqual(['allergy']);
});
