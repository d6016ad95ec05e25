import { PHOTO_RESIZE_OPTIONS, THUMBNAIL_RESIZE_OPTIONS } from '../../constants/media';
import { insertDraft } from '../../database/evidence/draftRepository';
import type { EvidenceDraft, MediaPaths } from '../../domain/entities';
import type { TemporaryCapture } from '../../domain/evidenceDetails';
import { createMediaPaths } from '../../domain/storagePaths';
import type { ServiceContext } from '../serviceContext';
import { deleteMediaFiles } from './deleteMediaFiles';
import { deleteTemporaryFiles } from './temporaryFiles';

interface CreateDraftInput extends Pick<EvidenceDraft, 'roomId' | 'assetId'> {
  capture: TemporaryCapture;
}

async function writeMediaFiles(
  { files, images }: ServiceContext,
  { kind, uri }: TemporaryCapture,
  { filePath, thumbPath }: MediaPaths,
): Promise<void> {
  const temporaryUris = [uri];
  try {
    const imageUri = await (kind === 'photo'
      ? images.resizeImage(uri, PHOTO_RESIZE_OPTIONS)
      : images.extractVideoFrame(uri));
    temporaryUris.push(imageUri);
    const thumbnailUri = await images.resizeImage(imageUri, THUMBNAIL_RESIZE_OPTIONS);
    temporaryUris.push(thumbnailUri);

    await files.moveFile(kind === 'photo' ? imageUri : uri, files.getDocumentUri(filePath));
    await files.moveFile(thumbnailUri, files.getDocumentUri(thumbPath));
  } finally {
    await deleteTemporaryFiles(files, temporaryUris);
  }
}

/** Stores capture so that it survives a crash. After a failure, none of its files remains. */
export async function createDraft(
  context: ServiceContext,
  { roomId, assetId, capture }: CreateDraftInput,
): Promise<EvidenceDraft> {
  const { kind, durationSec, capturedAt } = capture;
  const id = context.createId();
  const mediaPaths = createMediaPaths(id, kind);
  const draft = { id, roomId, assetId, kind, durationSec, capturedAt, ...mediaPaths };
  try {
    await writeMediaFiles(context, capture, mediaPaths);
    // A draft is not part of the project yet, so the project's last changed date stays.
    await context.database.write((transaction) => insertDraft(transaction, draft));
    return draft;
  } catch (error) {
    await deleteMediaFiles(context.files, [mediaPaths]);
    throw error;
  }
}
