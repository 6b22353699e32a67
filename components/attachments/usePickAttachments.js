import { ATTACHMENT_MIME_TYPES, validateAttachment } from '../../domain/media/attachments.js';
import { useServices } from '../../hooks/useServices.js';
import { ConfirmSheet, MenuSheet, useOpenSheet, useShowToast } from '../ui/index.js';

/** Returns pickAttachments(), which asks for a source and resolves with the picked files that may be attached. */
export function usePickAttachments() {
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const { device, reportError } = useServices();
  const { pickers, openSettings } = device;

  async function takePhoto() {
    if (await pickers.requestCameraPermission()) return pickers.takePhoto();
    const isConfirmed = await openSheet(ConfirmSheet, {
      title: 'Camera access is off',
      message: 'Tilecase needs the camera to photograph the site. You can turn it on in Settings.',
      confirmLabel: 'Open Settings',
    });
    if (isConfirmed) openSettings();
    return [];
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
