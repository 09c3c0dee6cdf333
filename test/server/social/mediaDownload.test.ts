import { randomUUID } from 'node:crypto';
import { blockPerson } from '../../../src/contract/people';
import { createPhoto, readVideo } from '../../socialFixtures';
import { HOUR_MS } from '../harness';
import { fetchPost, setUpSocialServer } from './support';

const { server, signUp, fetchMedia } = setUpSocialServer();
let url: string;
let storedBytes: Buffer;

beforeAll(async () => {
  ({ url } = await (await signUp()).uploadFile(readVideo('60s.mp4')));
  storedBytes = Buffer.from(await (await fetchMedia(url)).arrayBuffer());
});

test('a signed URL serves the file with its type', async () => {
  const { status, headers } = await fetchMedia(url);

  expect([status, headers.get('content-type')]).toEqual([200, 'video/mp4']);
});

test.each<[string, RegExp, string]>([
  ['no query', /\?.*/, ''],
  ['a later expiry', /expires=/, 'expires=9'],
  ['another viewer', /viewer=[^&]+/, `viewer=${randomUUID()}`],
  ['another file', /media\/[^?]+/, `media/${randomUUID()}`],
  ['a short signature', /signature=.*/, 'signature=ab'],
])('a URL with %s is refused', async (_name, pattern, replacement) => {
  expect((await fetchMedia(url.replace(pattern, replacement))).status).toBe(
    403,
  );
});

test('a URL is refused after 30 minutes', async () => {
  server.clock.advanceTime(HOUR_MS / 2);

  expect((await fetchMedia(url)).status).toBe(403);
});

test('a URL that was signed before a block stops working', async () => {
  const [author, viewer] = [await signUp(), await signUp()];
  const { media } = await fetchPost(
    viewer,
    await author.addPost(await createPhoto()),
  );

  await author.call(blockPerson, { params: { id: viewer.userId } });

  expect((await fetchMedia(media!.url)).status).toBe(404);
});

test.each<[string, number, number | undefined]>([
  ['bytes=0-1', 0, 2],
  ['bytes=100-', 100, undefined],
  ['bytes=-50', -50, undefined],
])('the range %s is served', async (range, start, end) => {
  const expectedBytes = storedBytes.subarray(start, end);
  const firstIndex = start < 0 ? storedBytes.length + start : start;

  const response = await fetchMedia(url, { range });

  expect(response.status).toBe(206);
  expect(response.headers.get('content-range')).toBe(
    `bytes ${firstIndex}-${firstIndex + expectedBytes.length - 1}/${storedBytes.length}`,
  );
  expect(Buffer.from(await response.arrayBuffer())).toEqual(expectedBytes);
});

test('a range past the end gets 416 with the size', async () => {
  const { status, headers } = await fetchMedia(url, {
    range: 'bytes=99999999-',
  });

  expect([status, headers.get('content-range')]).toEqual([
    416,
    `bytes */${storedBytes.length}`,
  ]);
});
