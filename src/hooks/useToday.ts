import { useState } from 'react';

import type { PlainDate } from '../domain/entities';
import { formatPlainDate } from '../domain/plainDate';
import { useForegroundListener } from './useForegroundListener';
import { useServiceContext } from './useSession';

/** The local date, read on mount and whenever the app returns to the foreground. */
export function useToday(): PlainDate {
  const { getNow } = useServiceContext();
  const readToday = () => formatPlainDate(getNow());
  const [today, setToday] = useState(readToday);
  useForegroundListener(() => setToday(readToday()));
  return today;
}
