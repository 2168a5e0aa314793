import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { disk } from '@/test/phone-disk';
import { decodePicture, pickPicture, pictureImage } from '.';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const PICKED = 'file:///cache/ImagePicker/picked.jpg';
const SAVED = 'file:///cache/ImageManipulator/saved.png';
const PIXELS = { width: 2, height: 1, rgba: Uint8Array.of(200, 30, 40, 255, 0, 0, 0, 0) };

function pngHeader(width, height) {
  const bytes = Buffer.from(pictureImage(PIXELS).encodeToBytes());
  bytes.writeUInt32BE(width, 16);
  bytes.writeUInt32BE(height, 20);
  return new Uint8Array(bytes);
}

/** Stands in for a native image. Saving it writes a PNG header of its size. */
function nativeImage({ width, height }) {
  const saveAsync = async ({ format }) => {
    expect(format).toBe('png');
    disk.files.set(SAVED, pngHeader(width, height));
    return { uri: SAVED };
  };
  return { width, height, saveAsync, release() {} };
}

function contextOf(size) {
  return { resize: contextOf, renderAsync: async () => nativeImage(size), release() {} };
}

function galleryHolds(bytes, uprightSize = { width: 0, height: 0 }) {
  disk.files.set(PICKED, bytes);
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PICKED, ...uprightSize }] });
  ImageManipulator.manipulate.mockImplementation((source) => contextOf(source === PICKED ? uprightSize : source));
}

beforeEach(() => {
  jest.resetAllMocks();
  disk.reset();
});

test('a picture comes back upright at the working size, and leaves nothing in the cache', async () => {
  galleryHolds(pngHeader(2000, 1500), { width: 1500, height: 2000 });
  expect(await pickPicture()).toEqual({ status: 'picked', png: pngHeader(768, 1024) });
  expect(disk.files.size).toBe(0);
});

test('a small picture is not enlarged', async () => {
  galleryHolds(pngHeader(32, 20), { width: 32, height: 20 });
  expect((await pickPicture()).png).toEqual(pngHeader(32, 20));
});

test('a 48-megapixel picture is never decoded at full size, nor left in the image cache', async () => {
  const cached = 'file:///cache/images/picked';
  galleryHolds(pngHeader(8000, 6000), { width: 8000, height: 6000 });
  Image.loadAsync.mockImplementation(async (uri, { maxWidth }) => {
    disk.files.set(cached, disk.files.get(uri));
    return nativeImage({ width: maxWidth, height: 0.75 * maxWidth });
  });
  Image.clearDiskCache.mockImplementation(async () => disk.files.delete(cached));
  expect((await pickPicture()).png).toEqual(pngHeader(1024, 768));
  expect(ImageManipulator.manipulate).not.toHaveBeenCalledWith(PICKED);
  expect(disk.files.size).toBe(0);
});

test.each([
  ['past 120 megapixels', () => pngHeader(13_000, 10_000), /130 megapixels, and the limit is 120/],
  ['that is no picture', () => new TextEncoder().encode('Dear customer, this is a letter.'), /not a picture/],
])('a file %s is refused from its bytes, undecoded', async (_, bytes, message) => {
  galleryHolds(bytes());
  await expect(pickPicture()).rejects.toThrow(message);
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
  expect(disk.files.size).toBe(0);
});

test('a picture that the phone cannot decode is called damaged', async () => {
  galleryHolds(pngHeader(800, 600));
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => Promise.reject(new Error('native')), release() {} });
  await expect(pickPicture()).rejects.toThrow('This picture is damaged');
});

test("the system's picker opens without asking for the library", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPicture()).toEqual({ status: 'cancelled' });
  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('a picker that the system refuses is reported as refused', async () => {
  launchImageLibraryAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }));
  expect(await pickPicture()).toEqual({ status: 'refused' });
});

test('pixels survive the way through Skia, transparency included', () => {
  expect(decodePicture(pictureImage(PIXELS).encodeToBytes())).toEqual(PIXELS);
});
