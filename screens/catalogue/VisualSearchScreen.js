import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CameraUnavailable } from '../../components/media/CameraUnavailable.js';
import { useCamera } from '../../components/media/useCamera.js';
import { CaptureControls } from '../../components/search/CaptureControls.js';
import { MatchResults } from '../../components/search/MatchResults.js';
import { usePhotoSearch } from '../../components/search/usePhotoSearch.js';
import { useViewfinderSize, Viewfinder } from '../../components/search/Viewfinder.js';
import {
  Button,
  Column,
  IconButton,
  LoadingState,
  OverlayHeader,
  ScrollContent,
  useToastAction,
} from '../../components/ui/index.js';
import { createThemedStyles, radii } from '../../theme/index.js';

export function VisualSearchScreen({ navigation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const viewfinderSize = useViewfinderSize();
  const { cameraProps, ...camera } = useCamera();
  const photoSearch = usePhotoSearch();
  const { searchPhoto, isLibraryPhoto, matchRequest, retrySearch, clearSearch } = photoSearch;

  const capture = useToastAction(async () => {
    const { uri } = await camera.takePicture();
    await photoSearch.searchCameraPhoto(uri, viewfinderSize);
  });

  const photoPick = useToastAction(photoSearch.searchLibraryPhoto);
  const frameAdjustment = useToastAction(photoSearch.adjustFrame);

  function retakePhoto() {
    camera.resetStatus();
    clearSearch();
  }

  function renderPanel() {
    if (searchPhoto) {
      return (
        <MatchResults
          matchRequest={matchRequest}
          onRetry={retrySearch}
          onRetake={retakePhoto}
          libraryActions={
            isLibraryPhoto ? { onAdjustFrame: frameAdjustment.run, onPickPhoto: photoPick.run } : null
          }
        />
      );
    }
    if (!camera.permission) return <LoadingState />;
    if (!camera.isAvailable) {
      return (
        <ScrollContent isCentered>
          <CameraUnavailable
            camera={camera}
            requestTitle="Find a tile by photo"
            reason="Tilecase needs the camera to photograph a tile and find it in the catalogue."
          />
          <Button label="Choose a photo" icon="image" variant="tinted" onPress={photoPick.run} />
        </ScrollContent>
      );
    }
    return (
      <CaptureControls
        camera={camera}
        isCapturing={capture.isPending}
        onCapture={capture.run}
        onPickPhoto={photoPick.run}
      />
    );
  }

  return (
    <Column fill>
      <Viewfinder
        size={viewfinderSize}
        searchPhoto={searchPhoto}
        cameraProps={camera.isAvailable ? cameraProps : null}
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
