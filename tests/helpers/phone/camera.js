// A stand-in for expo-camera. The permission hook is Expo's own, over a mocked status.
import { createPermissionHook } from 'expo';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { writeCacheFile } from './fileSystem.js';

let permission;
let photoBytes;

/** Sets the camera's permission status, and the JPEG bytes that it captures. */
export function configureCamera({ status = 'granted', canAskAgain = status !== 'denied', bytes } = {}) {
  permission = { status, canAskAgain };
  photoBytes = bytes;
}

async function getPermission() {
  return { ...permission, granted: permission.status === 'granted' };
}

/** Without canAskAgain, the system shows no dialog and the status stays. */
function grantPermission() {
  if (permission.canAskAgain) permission.status = 'granted';
  return getPermission();
}

function CameraView({ ref, onCameraReady, enableTorch }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: writeCacheFile('Camera', photoBytes) }),
  }));
  useEffect(() => {
    onCameraReady();
  }, [onCameraReady]);
  return <View testID="camera" enableTorch={enableTorch} />;
}

export const cameraMock = {
  CameraView,
  useCameraPermissions: createPermissionHook({ getMethod: getPermission, requestMethod: grantPermission }),
};
