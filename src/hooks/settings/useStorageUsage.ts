import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getStorageUsage } from '../../services/app/getStorageUsage';
import { useServiceContext } from '../useSession';

export function useStorageUsage() {
  const context = useServiceContext();
  return useQuery({
    queryKey: ['storageUsage'],
    queryFn: () => getStorageUsage(context),
    enabled: useIsFocused(),
  });
}
