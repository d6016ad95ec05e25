import { randomBytes } from 'node:crypto';

import { unzipBytes, ZIP_SIGNATURES, zipContents } from '../../../test/support/zipArchives';

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['a file of ZIP signatures', ZIP_SIGNATURES],
  ['a file of several chunks', randomBytes(1_200_000)],
  ['a file that is too large to buffer', randomBytes(4_300_000)],
])('reads back %s', async (_description, content) => {
  const contents = await unzipBytes(await zipContents({ 'a.bin': content, 'b.txt': 'next' }));

  expect(contents['a.bin'].equals(content)).toBe(true);
  expect(contents['b.txt'].toString()).toBe('next');
});

it('reads an entry that is itself an archive as data', async () => {
  const innerArchive = await zipContents({ 'inner.txt': 'text' });

  const contents = await unzipBytes(await zipContents({ 'outer.zip': innerArchive }));

  expect(contents).toEqual({ 'outer.zip': Buffer.from(innerArchive) });
});
