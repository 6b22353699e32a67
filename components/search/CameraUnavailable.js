import { useServices } from '../../hooks/useServices.js';
import { Button, ScrollContent, Text } from '../ui/index.js';

const CAMERA_REASON = 'Tilecase needs the camera to photograph a tile and find it in the catalogue.';

/** permissionStatus is 'granted' when the camera itself failed to start. */
export function CameraUnavailable({ permissionStatus, onRequestPermission, onPickPhoto }) {
  const { openSettings } = useServices().device;
  const { title, message, action } = {
    undetermined: {
      title: 'Find a tile by photo',
      message: CAMERA_REASON,
      action: { label: 'Allow camera', icon: 'camera', onPress: onRequestPermission },
    },
    denied: {
      title: 'Camera access is off',
      message: CAMERA_REASON,
      action: { label: 'Open Settings', icon: 'settings', onPress: openSettings },
    },
    granted: {
      title: 'The camera didn’t start',
      message: 'Close other apps that use it, or search with a photo you already have.',
    },
  }[permissionStatus];

  return (
    <ScrollContent isCentered>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="secondaryText">{message}</Text>
      {action && <Button {...action} />}
      <Button label="Choose a photo" icon="image" variant="tinted" onPress={onPickPhoto} />
    </ScrollContent>
  );
}
