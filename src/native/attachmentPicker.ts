import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { lightFormat } from 'date-fns/lightFormat';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { AttachmentPicker, PickedFile } from '../shared/services';

const DEFAULT_FILE_NAME = 'attachment';

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  // Most browsers cannot show HEIC. The picker converts it to a `.jpg` file only below full
  // quality on iOS, and only at full quality on Android.
  quality: Platform.OS === 'ios' ? 0.9 : 1,
};

function mapPhotoResponse(response: ImagePickerResponse): PickedFile | null {
  if (response.didCancel) {
    return null;
  }
  const uri = response.assets?.[0]?.uri;
  if (!uri) {
    throw new Error(`The image picker returned no photo: errorCode=${response.errorCode}`);
  }
  // The picker's `fileName` is a UUID or a media id, and keeps `.heic` after a conversion.
  const extension = uri.slice(uri.lastIndexOf('.'));
  return { uri, name: `photo-${lightFormat(Date.now(), 'yyyyMMdd-HHmmss')}${extension}` };
}

async function selectDocument() {
  try {
    const [document] = await pick();
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function pickDocument(): Promise<PickedFile | null> {
  const document = await selectDocument();
  if (!document) {
    return null;
  }
  // A `content://` URI has no reliable size, and its display name need not be a valid file name.
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: DEFAULT_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked document failed: ${copy.copyError}`);
  }
  return { uri: copy.localUri, name: document.name ?? DEFAULT_FILE_NAME };
}

export const attachmentPicker: AttachmentPicker = {
  async pickFile(source) {
    switch (source) {
      case 'camera':
        return mapPhotoResponse(await launchCamera(PHOTO_OPTIONS));
      case 'library':
        return mapPhotoResponse(await launchImageLibrary(PHOTO_OPTIONS));
      case 'files':
        return pickDocument();
    }
  },
};
