import { createMatchKey } from './textKeys';

/** Marks assets that were added on site, so that they sort together and stand out in an export. */
export const SUGGESTED_CODE_PREFIX = 'NEW-';

/** Returns the first of `NEW-001`, `NEW-002`, … that is not among usedCodes. */
export function suggestAssetCode(usedCodes: string[]): string {
  const usedKeys = new Set(usedCodes.map(createMatchKey));
  for (let sequenceNumber = 1; ; sequenceNumber += 1) {
    const code = SUGGESTED_CODE_PREFIX + String(sequenceNumber).padStart(3, '0');
    if (!usedKeys.has(createMatchKey(code))) {
      return code;
    }
  }
}
