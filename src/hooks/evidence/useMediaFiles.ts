import { useQuery } from '@tanstack/react-query';

import { LOW_STORAGE_BYTE_COUNT } from '../../constants/media';
import type { Evidence } from '../../domain/entities';
import { useFileDelivery } from '../export/useFileDelivery';
import { useForegroundListener } from '../useForegroundListener';
import { useServiceContext } from '../useSession';

const MIME_TYPES = { photo: 'image/jpeg', video: 'video/mp4' };

/** Undefined until the file has been checked. */
export function useIsFilePresent(uri: string): boolean | undefined {
  const { files } = useServiceContext();
  const { data, isError } = useQuery({
    queryKey: ['isFilePresent', uri],
    queryFn: async () => (await files.getFileInfo(uri)) !== null,
  });
  return isError ? false : data;
}

/** Returns the free space while it is low, and otherwise null. */
export function useLowFreeByteCount(): number | null {
  const { files } = useServiceContext();
  const { data: freeByteCount = null, refetch } = useQuery({
    queryKey: ['freeByteCount'],
    queryFn: () => files.getFreeByteCount(),
  });
  useForegroundListener(() => void refetch());
  return freeByteCount !== null && freeByteCount < LOW_STORAGE_BYTE_COUNT ? freeByteCount : null;
}

/** Shares the stored file itself, so that no copy outlives the deletion of the evidence. */
export function useShareEvidence() {
  const { files } = useServiceContext();
  const { deliverFile } = useFileDelivery();

  return ({ kind, filePath }: Pick<Evidence, 'kind' | 'filePath'>) => {
    const name = filePath.slice(filePath.lastIndexOf('/') + 1);
    const uri = files.getDocumentUri(filePath);
    return deliverFile({ name, uri, mimeType: MIME_TYPES[kind] }, 'shareSheet');
  };
}
