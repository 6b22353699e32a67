import { useServices } from '../../hooks/useServices.js';
import { Button, Text } from '../ui/index.js';

/** Explains why camera, a result of useCamera, is not available. requestTitle shows before the first request. */
export function CameraUnavailable({ camera: { permission, requestPermission }, requestTitle, reason }) {
  const { openSettings } = useServices().device;
  const titlesByStatus = {
    undetermined: requestTitle,
    denied: 'Camera access is off',
    granted: 'The camera didn’t start',
  };
  // Android reports 'denied' with canAskAgain after an "Only this time" grant has expired.
  const canRequest = !permission.granted && permission.canAskAgain;

  return (
    <>
      <Text role="heading" variant="heading">
        {titlesByStatus[permission.status]}
      </Text>
      <Text color="secondaryText">
        {permission.granted ? 'Close other apps that use it, or choose a photo you already have.' : reason}
      </Text>
      {canRequest && <Button label="Allow camera" icon="camera" onPress={requestPermission} />}
      {permission.status === 'denied' && (
        <Button
          label="Open Settings"
          icon="settings"
          variant={canRequest ? 'tinted' : 'solid'}
          onPress={openSettings}
        />
      )}
    </>
  );
}
