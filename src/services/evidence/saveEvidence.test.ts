import { createRoomsWithAssets } from '../../../test/support/createRoomsWithAssets';
import { rejectStatements } from '../../../test/support/rejectStatements';
import { seedDraft } from '../../../test/support/seedData';
import { findDraft } from '../../database/evidence/draftRepository';
import { getSettings } from '../../database/settings/settingsRepository';
import type { EvidenceDetails } from '../../domain/evidenceDetails';
import { discardDraft } from './discardDraft';
import { saveDraftAsEvidence, updateEvidence } from './saveEvidence';

async function createDraftOfPump() {
  const survey = await createRoomsWithAssets();
  const { context, buildingId, roomId, pump } = survey;
  const draft = await seedDraft(context, roomId);
  const createInput = (overrides: Partial<EvidenceDetails> = {}) => ({
    buildingId,
    id: draft.id,
    details: { category: 'defect' as const, caption: 'Leak', assets: [pump], ...overrides },
  });
  const readDraft = () => context.database.read((reader) => findDraft(reader, draft.id));
  return { ...survey, draft, createInput, readDraft };
}

it('turns the draft into linked evidence with the same id and files', async () => {
  const { context, draft, createInput, readDraft, listEvidence } = await createDraftOfPump();
  const { id, filePath, thumbPath } = draft;

  await saveDraftAsEvidence(context, createInput());

  expect(await listEvidence()).toMatchObject([
    { id, filePath, thumbPath, category: 'defect', caption: 'Leak', assets: [{ code: 'P-1' }] },
  ]);
  expect(await readDraft()).toBeNull();
});

it('stores a blank caption as null', async () => {
  const { context, createInput, listEvidence } = await createDraftOfPump();

  await saveDraftAsEvidence(context, createInput({ caption: '  ' }));

  expect(await listEvidence()).toMatchObject([{ caption: null }]);
});

it('stores the category as the last used one', async () => {
  const { context, createInput } = await createDraftOfPump();

  await saveDraftAsEvidence(context, createInput());

  expect((await context.database.read(getSettings)).lastEvidenceCategory).toBe('defect');
});

it('leaves no row and no file when the save fails', async () => {
  const { context, createInput, readDraft, listEvidence } = await createDraftOfPump();
  await rejectStatements(context, 'INSERT ON evidenceLinks');

  await expect(saveDraftAsEvidence(context, createInput())).rejects.toThrow('disk is full');

  expect(await listEvidence()).toEqual([]);
  expect(await readDraft()).toBeNull();
  expect(context.files.listUris()).toEqual([]);
});

it('keeps the files of a draft whose row cannot be deleted', async () => {
  const { context, draft, createInput, readDraft } = await createDraftOfPump();
  await rejectStatements(context, 'DELETE ON evidenceDrafts');

  await expect(saveDraftAsEvidence(context, createInput())).rejects.toThrow('disk is full');

  expect(await readDraft()).toEqual(draft);
  expect(context.files.listUris()).toHaveLength(2);
});

it('keeps the files when a draft is discarded after it was saved', async () => {
  const { context, draft, createInput } = await createDraftOfPump();
  await saveDraftAsEvidence(context, createInput());

  await discardDraft(context, draft.id);

  expect(context.files.listUris()).toHaveLength(2);
});

it('replaces the links on update', async () => {
  const { context, fan, createInput, listEvidence } = await createDraftOfPump();
  await saveDraftAsEvidence(context, createInput());

  await updateEvidence(context, createInput({ assets: [fan] }));

  expect(await listEvidence()).toMatchObject([{ assets: [{ code: 'F-1' }] }]);
});
