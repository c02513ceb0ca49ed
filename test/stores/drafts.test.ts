import { useDraftStore } from '../../src/stores/drafts';
import { buildDraft } from '../support/draftFixtures';
import { buildParcel, REQUEST_ID } from '../support/fixtures';

const { openDraft, updateDraft, deleteDraft, findDraft } = useDraftStore.getState();

test('opening a parcel that has a draft resumes it', () => {
  useDraftStore.setState({ drafts: [buildDraft()] });
  expect(openDraft(buildParcel())).toBe(REQUEST_ID);
});

test('opening another parcel adds a draft on the first step', () => {
  useDraftStore.setState({ drafts: [buildDraft()] });
  openDraft(buildParcel({ id: '33063000AB0124' }));
  expect(useDraftStore.getState().drafts.map(({ step }) => step)).toEqual(['parcel', 'submit']);
});

test('a draft whose outcome is unknown cannot be edited', () => {
  const draft = buildDraft({ isOutcomeUnknown: true });
  useDraftStore.setState({ drafts: [draft] });
  updateDraft(draft.id, { reason: 'works' });
  expect(findDraft(draft.id)).toEqual(draft);
});

test('a draft whose outcome is unknown cannot be deleted', () => {
  useDraftStore.setState({ drafts: [buildDraft({ isOutcomeUnknown: true })] });
  deleteDraft(REQUEST_ID);
  expect(findDraft(REQUEST_ID)).toBeDefined();
});
