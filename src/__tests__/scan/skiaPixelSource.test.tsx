import { Skia } from '@shopify/react-native-skia';
import { decodePhotoWithSkia } from '../../scan/skiaPixelSource';

/** 256 by 256 pixels, in which one column in eight is white and the rest are black. */
function encodeStripes() {
  const surface = Skia.Surface.Make(256, 256)!;
  const paint = Skia.Paint();
  paint.setColor(Skia.Color('white'));
  surface.getCanvas().clear(Skia.Color('black'));
  for (let x = 0; x < 256; x += 8) {
    surface.getCanvas().drawRect(Skia.XYWHRect(x, 0, 1, 256), paint);
  }
  return Skia.Data.fromBytes(surface.makeImageSnapshot().encodeToBytes());
}

test('a thumbnail pixel is the mean of the photo pixels that it covers', async () => {
  jest.spyOn(Skia.Data, 'fromURI').mockResolvedValue(encodeStripes());
  const photo = await decodePhotoWithSkia('file:///stripes.png');

  const { data } = await photo.readBitmap({ width: 32, height: 32 });

  const centerRed = data[(16 * 32 + 16) * 4]!;
  expect(Math.abs(centerRed - 255 / 8)).toBeLessThan(3);
});
