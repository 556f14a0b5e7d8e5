import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { attachmentPicker } from '../../src/native/attachmentPicker';
import { createNativeError } from '../support/nativeErrors';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const CONTENT_URI = 'content://com.android.providers.downloads.documents/document/msf%3A42';
const LOCAL_URI = 'file:///cache/1b7c/attachment';

beforeEach(() => {
  pick.mockResolvedValue([{ uri: CONTENT_URI, name: 'Q1/Q2 plan.pdf', size: 2048 }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: LOCAL_URI }]);
});

test('names a photo by the local time', async () => {
  jest.useFakeTimers({ now: new Date(2030, 0, 2, 15, 4, 5) });
  const fileName = 'rn_image_picker_lib_temp_1b7c.jpg';
  launchCamera.mockResolvedValue({ assets: [{ uri: `file:///cache/${fileName}`, fileName }] });

  expect(await attachmentPicker.pickFile('camera')).toEqual({
    uri: `file:///cache/${fileName}`,
    name: 'photo-20300102-150405.jpg',
  });
});

test('requests the quality at which the picker converts HEIC', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await attachmentPicker.pickFile('library');

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    quality: Platform.select({ ios: 0.9, android: 1 }),
  });
});

test.each([
  { fileName: 'IMG_0042.heic', uri: 'file:///cache/1b7c.jpg', expectedPattern: /\.jpg$/ },
  { fileName: null, uri: 'file:///cache/1b7c.png', expectedPattern: /\.png$/ },
])('takes the extension from $uri, not from $fileName', async ({ expectedPattern, ...asset }) => {
  launchImageLibrary.mockResolvedValue({ assets: [asset] });

  const { name } = await attachmentPicker.pickFile('library');

  expect(name).toMatch(expectedPattern);
});

test.each(['camera', 'library', 'files'])('resolves null when %s is canceled', async source => {
  launchCamera.mockResolvedValue({ didCancel: true });
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

  expect(await attachmentPicker.pickFile(source)).toBeNull();
});

test('rejects when the image picker resolves with an error code', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(attachmentPicker.pickFile('camera')).rejects.toThrow('camera_unavailable');
});

test('returns a local copy of a content URI under its display name', async () => {
  expect(await attachmentPicker.pickFile('files')).toEqual({
    uri: LOCAL_URI,
    name: 'Q1/Q2 plan.pdf',
  });
});

test('keeps the display name out of the path of the copy', async () => {
  await attachmentPicker.pickFile('files');

  expect(keepLocalCopy).toHaveBeenLastCalledWith({
    files: [{ uri: CONTENT_URI, fileName: 'attachment' }],
    destination: 'cachesDirectory',
  });
});

test('accepts a document whose name and size are null', async () => {
  pick.mockResolvedValue([{ uri: CONTENT_URI, name: null, size: null }]);

  expect(await attachmentPicker.pickFile('files')).toEqual({ uri: LOCAL_URI, name: 'attachment' });
});

test('rejects when the copy resolves with an error status', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left on device' }]);

  await expect(attachmentPicker.pickFile('files')).rejects.toThrow('No space left on device');
});

test('rejects when the document picker fails', async () => {
  pick.mockRejectedValue(createNativeError('NULL_PRESENTER'));

  await expect(attachmentPicker.pickFile('files')).rejects.toThrow('NULL_PRESENTER');
});
