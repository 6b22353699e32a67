import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { createThemedStyles, radii } from '../../theme/index.js';
import { Icon } from '../ui/index.js';

export function useViewfinderSize() {
  const { width, height: windowHeight } = useWindowDimensions();
  const height = windowHeight * 0.56;
  return { width, height, guideSize: Math.min(width * 0.68, height * 0.58) };
}

/** Shows searchPhoto if there is one, and otherwise the camera when cameraProps is set. */
export function Viewfinder({ size: { height, guideSize }, searchPhoto, cameraProps }) {
  const styles = useStyles();
  const isCameraOn = useIsFocused() && Boolean(cameraProps) && !searchPhoto;
  const photoSource = searchPhoto && { uri: searchPhoto.uri };

  return (
    <View style={[styles.viewfinder, { height }]}>
      {isCameraOn && <CameraView style={StyleSheet.absoluteFill} {...cameraProps} />}
      {photoSource && <Image source={photoSource} blurRadius={12} style={StyleSheet.absoluteFill} />}
      <View aria-hidden style={[styles.guide, { width: guideSize, height: guideSize }]}>
        {photoSource && <Image source={photoSource} style={styles.photo} />}
        {!photoSource && !cameraProps && <Icon name="camera-off" size={32} color="onPrimary" />}
      </View>
    </View>
  );
}

const GUIDE_BORDER_WIDTH = 3;

const useStyles = createThemedStyles((colors) => ({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.viewerBackground,
  },
  guide: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.xl,
    borderWidth: GUIDE_BORDER_WIDTH,
    borderColor: colors.onPrimary,
    // The spread dims everything outside the guide.
    boxShadow: `0 0 0 1000px ${colors.backdrop}`,
  },
  photo: { width: '100%', height: '100%', borderRadius: radii.xl - GUIDE_BORDER_WIDTH },
}));
