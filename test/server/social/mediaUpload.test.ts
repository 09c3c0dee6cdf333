import { once } from 'node:events';
import { request } from 'node:http';
import { BufferSource, Input, MP4 } from 'mediabunny';
import sharp from 'sharp';
import type { SocialClient } from '../../../dev/server/socialClient';
import { createImage, createPhoto, readVideo } from '../../socialFixtures';
import { HOUR_MS } from '../harness';
import { getRelativeMediaPath, fetchPost, setUpSocialServer } from './support';

const MEBIBYTE = 1024 * 1024;

const { server, signUp, fetchMedia, listMediaPaths } = setUpSocialServer();
let archer: SocialClient;

beforeEach(async () => {
  archer = await signUp();
});

async function uploadAndDownload(bytes: Buffer) {
  const { url } = await archer.uploadFile(bytes);
  return Buffer.from(await (await fetchMedia(url)).arrayBuffer());
}

/** Rewrites the durations in the movie, track, edit list and media headers to two fifths. */
function falsifyDurations(video: Buffer) {
  const durationOffsets = { mvhd: 20, tkhd: 24, elst: 12, mdhd: 20 };
  for (const [boxType, offset] of Object.entries(durationOffsets)) {
    const position = video.indexOf(boxType) + offset;
    video.writeUInt32BE((video.readUInt32BE(position) * 2) / 5, position);
  }
  return video;
}

describe('a video', () => {
  test.each(['75s.mp4', '75s-fragmented.mp4', '61s.mp4'])(
    'is refused with the length message: %s',
    async fileName => {
      const { status, error } = await archer.sendUpload(
        new Blob([readVideo(fileName)]),
      );

      expect(status).toBe(422);
      expect(error).toMatchObject({
        key: 'feed.errors.videoTooLong',
        message: 'Video must be 60 s or shorter',
      });
    },
  );

  test('of 75 s is refused when its headers and the form claim 30 s', async () => {
    const video = falsifyDurations(readVideo('75s.mp4'));

    const { error } = await archer.sendUpload(new Blob([video]), {
      videoSec: '30',
    });

    expect(error?.key).toBe('feed.errors.videoTooLong');
  });

  test('of 75 s is refused when it is labeled as a photo', async () => {
    const { error } = await archer.sendUpload(
      new Blob([readVideo('75s.mp4')], { type: 'image/jpeg' }),
    );

    expect(error?.key).toBe('feed.errors.videoTooLong');
  });

  test.each([
    ['60s.mp4', 60],
    ['30s-fragmented.mp4', 30],
  ])('is accepted with its measured length: %s', async (fileName, videoSec) => {
    expect(await archer.uploadFile(readVideo(fileName))).toMatchObject({
      kind: 'video',
      videoSec,
    });
  });

  test('loses its location', async () => {
    const original = readVideo('3s-rotated-with-location.mov');

    const stored = await uploadAndDownload(original);

    expect(original.includes('+52.2053')).toBe(true);
    expect(stored.includes('+52.2053')).toBe(false);
  });

  test('keeps its sound and orientation', async () => {
    const stored = await uploadAndDownload(
      readVideo('3s-rotated-with-location.mov'),
    );

    const input = new Input({
      formats: [MP4],
      source: new BufferSource(stored),
    });
    const videoTrack = (await input.getPrimaryVideoTrack())!;
    expect([
      await videoTrack.getDisplayWidth(),
      await videoTrack.getDisplayHeight(),
    ]).toEqual([54, 96]);
    expect(await input.getAudioTracks()).toHaveLength(1);
  });
});

describe('a photo', () => {
  test('is turned upright and resized', async () => {
    const original = await createImage(4000, 3000)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const stored = await sharp(await uploadAndDownload(original)).metadata();

    expect([stored.width, stored.height, stored.orientation]).toEqual([
      1440,
      1920,
      undefined,
    ]);
  });

  test('loses its location', async () => {
    const original = await createImage()
      .withExif({
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 12/1 19/1' },
      })
      .jpeg()
      .toBuffer();

    const stored = await uploadAndDownload(original);

    expect((await sharp(original).metadata()).exif).toBeDefined();
    expect((await sharp(stored).metadata()).exif).toBeUndefined();
  });

  test.each(['png', 'webp'] as const)(
    'in %s is recognized when it is labeled as a video',
    async format => {
      const bytes = await createImage().toFormat(format).toBuffer();

      const { body } = await archer.sendUpload(
        new Blob([bytes], { type: 'video/mp4' }),
      );

      expect(body).toMatchObject({
        kind: 'photo',
        width: 400,
        height: 300,
        videoSec: null,
      });
    },
  );

  test('over 30 MiB is refused', async () => {
    const { error } = await archer.sendUpload(
      new Blob([await createPhoto(), Buffer.alloc(30 * MEBIBYTE)]),
    );

    expect(error).toMatchObject({
      key: 'feed.errors.fileTooLarge',
      values: { megabytes: 30 },
    });
  });
});

test.each<[string, () => Promise<Buffer>]>([
  ['an empty file', async () => Buffer.alloc(0)],
  ['a web page', async () => Buffer.from('<html><p>Scores</p></html>')],
  [
    'an SVG',
    async () =>
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
  ],
  ['a truncated photo', async () => (await createPhoto()).subarray(0, 400)],
  ['a truncated video', async () => readVideo('60s.mp4').subarray(0, 1000)],
])('%s is refused and leaves no file', async (_name, createBytes) => {
  await archer.uploadFile(await createPhoto());
  const pathsBefore = await listMediaPaths();

  const { status } = await archer.sendUpload(
    new Blob([await createBytes()], { type: 'image/jpeg' }),
  );

  expect(status).toBe(415);
  expect(await listMediaPaths()).toEqual(pathsBefore);
});

describe('a multipart body', () => {
  const PART_HEADER =
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

  function openUpload(headers = {}) {
    const upload = request(`${server.url}/media`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${archer.token}`,
        'content-type': 'multipart/form-data; boundary=x',
        ...headers,
      },
    });
    upload.write(PART_HEADER);
    const status = once(upload, 'response')
      .then(([response]) => response.statusCode)
      .finally(() => upload.destroy());
    return { upload, status };
  }

  test('that declares over 200 MiB is refused before it is sent', async () => {
    const { status } = openUpload({ 'content-length': 201 * MEBIBYTE });

    expect(await status).toBe(413);
  });

  test('that streams over 200 MiB is refused without waiting for its end', async () => {
    const { upload, status } = openUpload();

    upload.write(Buffer.alloc(201 * MEBIBYTE));

    expect(await status).toBe(413);
  });

  test('that ends in the middle of its file is refused', async () => {
    const { upload, status } = openUpload();

    upload.end(await createPhoto());

    expect(await status).toBe(400);
  });
});

test('the 101st upload within 24 hours is refused, also among concurrent ones', async () => {
  const photo = new Blob([await createImage(1, 1).png().toBuffer()]);

  const responses = await Promise.all(
    Array.from({ length: 101 }, () => archer.sendUpload(photo)),
  );

  expect(responses.flatMap(({ error }) => error?.key ?? [])).toEqual([
    'feed.errors.tooManyUploads',
  ]);
});

test('the daily job deletes only the uploads that have been unused for a day', async () => {
  const unused = await archer.uploadFile(await createPhoto());
  const { media: posted } = await fetchPost(
    archer,
    await archer.addPost(await createPhoto()),
  );
  server.clock.advanceTime(25 * HOUR_MS);
  const recent = await archer.uploadFile(await createPhoto());

  await server.runCronJob('deleteUnusedMedia');
  await server.runQueuedJobs();

  const paths = await listMediaPaths();
  const isStored = [unused, posted!, recent].map(({ id }) =>
    paths.includes(getRelativeMediaPath(archer, id)),
  );
  expect(isStored).toEqual([false, true, true]);
});
