import type { FileStore } from '../../device/fileStore';
import type { ImageAdapter, ResizeOptions } from '../../device/media';
import { isDefect, type LocatedEvidence } from '../../domain/report/reportContent';
import { createProgressTracker, type TaskOptions } from '../progressTracker';

// Both are about 260 dpi at their printed width: half a page for a defect, a third otherwise.
const DEFECT_SIZE: ResizeOptions = { maxLongEdge: 900, quality: 0.6 };
const REGULAR_SIZE: ResizeOptions = { maxLongEdge: 600, quality: 0.6 };

interface ImageContext {
  files: FileStore;
  images: Pick<ImageAdapter, 'resizeImage'>;
}

export interface ReportPhoto extends LocatedEvidence {
  jpegBase64: string;
}

export interface ReportPhotos {
  /** Defects are first. A video is represented by its thumbnail. */
  included: ReportPhoto[];
  /** Evidence that did not fit in the budget. */
  omitted: LocatedEvidence[];
  /** Evidence whose file is missing or cannot be decoded. */
  unreadable: LocatedEvidence[];
}

interface PhotoBudget {
  maxLength: number;
  /** Returns the length of a photo's HTML, with its image and its caption. */
  getLength: (photo: ReportPhoto) => number;
}

/** Returns null when the image cannot be decoded, which must not prevent the report. */
async function readResizedImage({ files, images }: ImageContext, item: LocatedEvidence) {
  const { kind, filePath, thumbPath } = item.evidence;
  const sourceUri = files.getDocumentUri(kind === 'photo' ? filePath : thumbPath);
  const resizedUri = await images
    .resizeImage(sourceUri, isDefect(item) ? DEFECT_SIZE : REGULAR_SIZE)
    .catch(() => null);
  if (resizedUri === null) {
    return null;
  }
  try {
    return await files.readBase64(resizedUri);
  } finally {
    await files.deleteFile(resizedUri);
  }
}

/** Inlines images, defects first, until the next one would exceed the budget. */
export async function loadReportPhotos(
  context: ImageContext,
  items: LocatedEvidence[],
  { maxLength, getLength }: PhotoBudget,
  options: TaskOptions,
): Promise<ReportPhotos> {
  const { files } = context;
  const tracker = createProgressTracker(options, items.length);
  const photos: ReportPhotos = { included: [], omitted: [], unreadable: [] };
  let remainingBudget = maxLength;

  async function addItem(item: LocatedEvidence) {
    if ((await files.getFileInfo(files.getDocumentUri(item.evidence.filePath))) === null) {
      return photos.unreadable.push(item);
    }
    if (remainingBudget < 0) {
      return photos.omitted.push(item);
    }
    const jpegBase64 = await readResizedImage(context, item);
    if (jpegBase64 === null) {
      return photos.unreadable.push(item);
    }
    const photo = { ...item, jpegBase64 };
    remainingBudget -= getLength(photo);
    return remainingBudget < 0 ? photos.omitted.push(item) : photos.included.push(photo);
  }

  for (const item of [...items.filter(isDefect), ...items.filter((item) => !isDefect(item))]) {
    await addItem(item);
    await tracker.addProgress(1);
  }
  return photos;
}
