import { crc32 } from 'node:zlib';

import fc from 'fast-check';

import { updateCrc32 } from './crc32';

it("equals zlib's checksum however the data is split into chunks", () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array({ maxLength: 3000, size: 'max' })), (chunks) => {
      expect(chunks.reduce(updateCrc32, 0)).toBe(crc32(Buffer.concat(chunks)));
    }),
    { seed: 1, numRuns: 50 },
  );
});
