import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';
import mime from 'mime';
import type { FileViewer } from '../shared/services';

export const fileViewer: FileViewer = {
  async openFile({ uri, name }) {
    try {
      await viewDocument({ uri, headerTitle: name, mimeType: mime.getType(name) ?? undefined });
      return true;
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
        return false;
      }
      throw error;
    }
  },
};
