import { z } from 'zod';

import { isPlainDate } from '../../src/domain/plainDate';

const previewOptionsSchema = z.object({
  /** Seeds a database without projects: realistic data, or with `long` the longest valid names. */
  demo: z.enum(['', 'long']).optional(),
  camera: z.enum(['granted', 'requestable', 'denied', 'error']).default('granted'),
  freeMegabytes: z.coerce.number().nonnegative().optional(),
  /** The clock starts at 09:41 on this date. */
  today: z.string().refine(isPlainDate, 'today must be YYYY-MM-DD').optional(),
  /** Simulates a database that does not open, or one of a newer app version. No data changes. */
  database: z.enum(['broken', 'newer']).optional(),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function parsePreviewOptions(query: string): PreviewOptions {
  return previewOptionsSchema.parse(Object.fromEntries(new URLSearchParams(query)));
}
