import { useCameraPermissions } from 'expo-camera';
import { useRef, useState } from 'react';
import { useForegroundEffect } from '../../hooks/useForegroundEffect.js';

/** The permission and state of a CameraView that receives cameraProps. permission is null until it has been read. */
export function useCamera() {
  const cameraRef = useRef(null);
  const [status, setStatus] = useState('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  useForegroundEffect(refreshPermission);

  return {
    permission,
    requestPermission,
    isAvailable: Boolean(permission?.granted) && status !== 'failed',
    isReady: status === 'ready',
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    resetStatus: () => setStatus('starting'),
    takePicture: () => cameraRef.current.takePictureAsync(),
    cameraProps: {
      ref: cameraRef,
      enableTorch: isTorchOn,
      onCameraReady: () => setStatus('ready'),
      onMountError: () => setStatus('failed'),
    },
  };
}
