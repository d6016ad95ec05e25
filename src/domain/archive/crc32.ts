import { crc32 } from '@exodus/bytes/crc.js';

// The library's CRC-32 is the fastest without a JIT (see docs/backup.md) but takes no initial value,
// so the checksums of consecutive chunks are combined arithmetically. Polynomials over GF(2) are
// bit-reflected here, as in the checksum itself: the highest bit is the coefficient of x^0.

const GENERATOR_POLYNOMIAL = 0xedb88320;
const X_POWER_8 = 0x00800000;

function multiplyPolynomials(left: number, right: number): number {
  let product = 0;
  let shiftedRight = right;
  for (let bitIndex = 31; bitIndex >= 0; bitIndex--) {
    if ((left >>> bitIndex) & 1) {
      product ^= shiftedRight;
    }
    shiftedRight = (shiftedRight >>> 1) ^ (shiftedRight & 1 ? GENERATOR_POLYNOMIAL : 0);
  }
  return product;
}

/** Returns checksum × x^(8 × byteCount), by repeated squaring. */
function shiftChecksum(checksum: number, byteCount: number): number {
  let result = checksum;
  let factor = X_POWER_8;
  for (let exponent = byteCount; exponent > 0; exponent >>>= 1) {
    if (exponent & 1) {
      result = multiplyPolynomials(result, factor);
    }
    factor = multiplyPolynomials(factor, factor);
  }
  return result;
}

/** Returns the CRC-32 of the data that checksum covers followed by chunk. Start with checksum 0. */
export function updateCrc32(checksum: number, chunk: Uint8Array): number {
  return (shiftChecksum(checksum, chunk.length) ^ crc32(chunk)) >>> 0;
}
