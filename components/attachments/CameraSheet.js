// Android may kill an app that is behind the system camera, with its open form. This camera keeps the app in front.
import { format } from 'date-fns/format';
import { CameraView } from 'expo-camera';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { createThemedStyles, radii } from '../../theme/index.js';
import { CameraUnavailable } from '../media/CameraUnavailable.js';
import { ShutterControls } from '../media/ShutterControls.js';
import { useCamera } from '../media/useCamera.js';
import { Button, Column, LoadingState, Sheet, useAsyncAction } from '../ui/index.js';

const PREVIEW_HEIGHT_FRACTION = 0.56;

/** Takes a photo and shows it for review. Closes with the picked file. */
export function CameraSheet({ onClose }) {
  const styles = useStyles();
  const { files } = useServices().device;
  const height = useWindowDimensions().height * PREVIEW_HEIGHT_FRACTION;
  const { cameraProps, ...camera } = useCamera();
  const [photo, setPhoto] = useState(null);

  const capture = useAsyncAction(async () => {
    const { uri } = await camera.takePicture();
    const fileName = `Photo ${format(Date.now(), 'yyyy-MM-dd HH-mm-ss')}.jpg`;
    setPhoto({ uri, fileName, mimeType: 'image/jpeg', sizeBytes: await files.getFileSize(uri) });
  });

  if (!camera.isAvailable && !photo) {
    return (
      <Sheet title="Take a photo">
        {camera.permission ? (
          <CameraUnavailable
            camera={camera}
            requestTitle="Attach photos of the site"
            reason="Tilecase needs the camera to photograph the site."
          />
        ) : (
          <LoadingState />
        )}
      </Sheet>
    );
  }

  const footer = photo ? (
    <>
      <Button label="Retake" variant="tinted" fill onPress={() => setPhoto(null)} />
      <Button label="Use photo" fill onPress={() => onClose(photo)} />
    </>
  ) : (
    <Column fill>
      <ShutterControls camera={camera} isCapturing={capture.isPending} onCapture={capture.run} />
    </Column>
  );

  return (
    <Sheet
      title="Take a photo"
      hasUnsavedInput={photo !== null}
      errorMessage={capture.errorMessage}
      footer={footer}
    >
      <View style={[styles.preview, { height }]}>
        <CameraView
          responsiveOrientationWhenOrientationLocked
          style={StyleSheet.absoluteFill}
          {...cameraProps}
        />
        {photo && <Image source={{ uri: photo.uri }} contentFit="contain" style={styles.photo} />}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    aspectRatio: 3 / 4,
    maxWidth: '100%',
    alignSelf: 'center',
    borderRadius: radii.lg,
    overflow: 'hidden',
    backgroundColor: colors.viewerBackground,
  },
  photo: { flex: 1, backgroundColor: colors.viewerBackground },
}));
