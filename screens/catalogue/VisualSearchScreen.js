import { useCameraPermissions } from 'expo-camera';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CameraUnavailable } from '../../components/search/CameraUnavailable.js';
import { CaptureControls } from '../../components/search/CaptureControls.js';
import { MatchResults } from '../../components/search/MatchResults.js';
import { usePhotoSearch } from '../../components/search/usePhotoSearch.js';
import { useViewfinderSize, Viewfinder } from '../../components/search/Viewfinder.js';
import {
  Column,
  IconButton,
  LoadingState,
  OverlayHeader,
  useToastAction,
} from '../../components/ui/index.js';
import { useForegroundEffect } from '../../hooks/useForegroundEffect.js';
import { useServices } from '../../hooks/useServices.js';
import { createThemedStyles, radii } from '../../theme/index.js';

export function VisualSearchScreen({ navigation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { pickers } = useServices().device;
  const viewfinderSize = useViewfinderSize();
  const cameraRef = useRef(null);
  const [cameraStatus, setCameraStatus] = useState('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const { searchPhoto, matchRequest, searchByPhoto, retrySearch, clearSearch } = usePhotoSearch();
  const isCameraAvailable = permission?.granted && cameraStatus !== 'failed';
  useForegroundEffect(refreshPermission);

  const capture = useToastAction(async () => {
    const { uri } = await cameraRef.current.takePictureAsync();
    await searchByPhoto(uri, viewfinderSize);
  });

  const photoPick = useToastAction(async () => {
    const [pickedFile] = await pickers.pickPhotos({ allowsSquareCrop: true });
    if (pickedFile) await searchByPhoto(pickedFile.uri);
  });

  function retakePhoto() {
    setCameraStatus('starting');
    clearSearch();
  }

  function renderPanel() {
    if (searchPhoto) {
      return <MatchResults matchRequest={matchRequest} onRetry={retrySearch} onRetake={retakePhoto} />;
    }
    if (!permission) return <LoadingState />;
    if (!isCameraAvailable) {
      return (
        <CameraUnavailable
          permissionStatus={permission.status}
          onRequestPermission={requestPermission}
          onPickPhoto={photoPick.run}
        />
      );
    }
    return (
      <CaptureControls
        isReady={cameraStatus === 'ready' && !capture.isPending}
        isTorchOn={isTorchOn}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
        onCapture={capture.run}
        onPickPhoto={photoPick.run}
      />
    );
  }

  const cameraProps = {
    ref: cameraRef,
    enableTorch: isTorchOn,
    onCameraReady: () => setCameraStatus('ready'),
    onMountError: () => setCameraStatus('failed'),
  };

  return (
    <Column fill>
      <Viewfinder
        size={viewfinderSize}
        searchPhoto={searchPhoto}
        cameraProps={isCameraAvailable ? cameraProps : null}
      />
      <OverlayHeader>
        <IconButton icon="x" label="Close" variant="overlay" onPress={() => navigation.goBack()} />
      </OverlayHeader>
      <View style={[styles.panel, { paddingBottom: insets.bottom }]}>{renderPanel()}</View>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flex: 1,
    marginTop: -radii.xl,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
}));
