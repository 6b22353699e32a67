import { useShowToast } from '../ui/index.js';
import { useDownloadFileMutation } from '../../store/mediaApi.js';
import { useServices } from '../../hooks/useServices.js';

/** Each function takes a stored file, { url, fileName }. */
export function useFileActions() {
  const { files } = useServices().device;
  const [downloadFile] = useDownloadFileMutation();
  const showToast = useShowToast();

  return {
    async openFile(storedFile) {
      await files.openFile(await downloadFile(storedFile).unwrap());
    },
    async shareFile(storedFile) {
      await files.shareFile(await downloadFile(storedFile).unwrap());
    },
    async saveFile(storedFile) {
      const isSaved = await files.saveFile(await downloadFile(storedFile).unwrap());
      if (isSaved) showToast({ message: 'Saved to your files' });
    },
  };
}
