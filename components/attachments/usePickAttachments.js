import { ATTACHMENT_MIME_TYPES, validateAttachment } from '../../domain/media/attachments.js';
import { useServices } from '../../hooks/useServices.js';
import { MenuSheet, useOpenSheet, useShowToast } from '../ui/index.js';
import { CameraSheet } from './CameraSheet.js';

/** Returns pickAttachments(), which asks for a source and resolves with the picked files that may be attached. */
export function usePickAttachments() {
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const { device, reportError } = useServices();
  const { pickers } = device;

  async function takePhoto() {
    const photo = await openSheet(CameraSheet);
    return photo ? [photo] : [];
  }

  const sources = [
    { label: 'Take a photo', icon: 'camera', onPress: takePhoto },
    { label: 'Photo library', icon: 'image', onPress: () => pickers.pickPhotos({ isMultiple: true }) },
    {
      label: 'Files',
      icon: 'folder',
      onPress: () => pickers.pickFiles({ mimeTypes: ATTACHMENT_MIME_TYPES, isMultiple: true }),
    },
  ];

  function reportPickerFailure(error) {
    reportError(error);
    showToast({ message: 'That couldn’t be opened. Try again.', isError: true });
  }

  return async function pickAttachments() {
    const menu = { title: 'Attach', subtitle: 'Images, PDF, DOCX or XLSX, up to 20 MB', actions: sources };
    const pickedFiles = (await openSheet(MenuSheet, menu).catch(reportPickerFailure)) ?? [];
    const validationErrors = pickedFiles.map(validateAttachment);
    if (validationErrors.some(Boolean)) {
      showToast({ message: validationErrors.filter(Boolean).join('\n'), isError: true });
    }
    return pickedFiles.filter((pickedFile, index) => validationErrors[index] === null);
  };
}
