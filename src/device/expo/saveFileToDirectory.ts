import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { yieldToEventLoop } from '../../domain/steps';
import type { OutgoingFile } from '../documents';

const CHUNK_BYTE_COUNT = 4 * 1024 * 1024;

/** The codes of Android and iOS. */
const CANCELLATION_ERROR_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_ERROR_CODES.some((code) => code === (error as { code?: unknown }).code)) {
      return null;
    }
    throw error;
  }
}

/** Returns `name.csv`, `name (1).csv` and so on, as Android's document providers do themselves. */
function findUnusedFile(directory: Directory, fileName: string): File {
  const { name, ext } = Paths.parse(fileName);
  let file = new File(directory, fileName);
  for (let copyNumber = 1; file.exists; copyNumber += 1) {
    file = new File(directory, `${name} (${copyNumber})${ext}`);
  }
  return file;
}

/**
 * Android cannot `copy` onto a document that already exists, and a handle on a content URI does not
 * retain its file descriptor. Each appending write opens its own stream.
 */
async function appendInChunks(source: File, destination: File): Promise<void> {
  const handle = source.open(FileMode.ReadOnly);
  try {
    let chunk = handle.readBytes(CHUNK_BYTE_COUNT);
    while (chunk.length > 0) {
      destination.write(chunk, { append: true });
      // The writes are synchronous, so yield to keep the screen responsive.
      await yieldToEventLoop();
      chunk = handle.readBytes(CHUNK_BYTE_COUNT);
    }
  } finally {
    handle.close();
  }
}

/** Never replaces an existing file, and deletes its own copy when that is incomplete. */
export async function saveFileToDirectory({ name, uri, mimeType }: OutgoingFile): Promise<boolean> {
  const directory = await pickDirectory();
  if (directory === null) {
    return false;
  }

  const isAndroid = Platform.OS === 'android';
  const source = new File(uri);
  const destination = isAndroid
    ? directory.createFile(name, mimeType)
    : findUnusedFile(directory, name);
  try {
    await (isAndroid ? appendInChunks(source, destination) : source.copy(destination));
    return true;
  } catch (error) {
    if (destination.exists) {
      destination.delete();
    }
    throw error;
  }
}
