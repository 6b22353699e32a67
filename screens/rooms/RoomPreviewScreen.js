import { useWindowDimensions, View } from 'react-native';
import { RoomActionBar } from '../../components/rooms/RoomActionBar.js';
import { RoomPicture } from '../../components/rooms/RoomPicture.js';
import { SurfaceControls } from '../../components/rooms/SurfaceControls.js';
import { SurfaceTabs } from '../../components/rooms/SurfaceTabs.js';
import { useRoomDesign } from '../../components/rooms/useRoomDesign.js';
import { useShareRoom } from '../../components/rooms/useShareRoom.js';
import {
  DetailLayout,
  Notice,
  OptionSheet,
  PendingScreen,
  ScrollContent,
  useOpenSheet,
} from '../../components/ui/index.js';
import { buildDefaultDesign } from '../../domain/rooms/designs.js';
import { findSurfaceId } from '../../domain/rooms/findSurfaceId.js';
import { SCENES } from '../../domain/rooms/scenes/index.js';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { useRoomImage } from '../../hooks/useRoomImage.js';
import { useListProductsQuery } from '../../store/catalogueApi.js';
import { createThemedStyles } from '../../theme/index.js';

const TITLE = 'See it in a room';
// The header, the controls and the action bar.
const CONTROLS_HEIGHT = 440;
const MIN_PICTURE_HEIGHT_FRACTION = 0.43;
const MAX_ASPECT_RATIO = 4 / 3;
const SCENE_OPTIONS = Object.values(SCENES).map(({ id, name, surfaces }) => ({
  value: id,
  label: name,
  description: surfaces.map((surface) => surface.name).join(' · '),
}));

/** A short window crops the square picture to visibleHeight, and scrolls the controls. */
function usePictureSize() {
  const { width, height } = useWindowDimensions();
  const visibleHeight = Math.min(
    width,
    Math.max(height - CONTROLS_HEIGHT, height * MIN_PICTURE_HEIGHT_FRACTION),
  );
  return { size: Math.min(width, visibleHeight * MAX_ASPECT_RATIO), visibleHeight };
}

function RoomPreview({ initialDesign, params }) {
  const styles = useStyles();
  const openSheet = useOpenSheet();
  const pictureSize = usePictureSize();
  const productsById = useProductsById();
  const room = useRoomDesign(initialDesign, params);
  const { design, scene, surface } = room;
  const imageQuery = useRoomImage(design);
  const shareRoom = useShareRoom();
  const tileNames = room.surfaces.flatMap(({ product }) => product?.name ?? []);

  async function changeScene() {
    const sceneId = await openSheet(OptionSheet, {
      title: 'Room',
      options: SCENE_OPTIONS,
      selectedValue: scene.id,
    });
    if (sceneId && sceneId !== scene.id) room.selectScene(sceneId);
  }

  return (
    <DetailLayout
      title={TITLE}
      subtitle={scene.name}
      subtitleAction={{ 'aria-label': `Room: ${scene.name}`, onPress: changeScene }}
      action={{ icon: 'share-2', label: 'Share this room', onPress: () => shareRoom([design]) }}
    >
      <View style={styles.pictureArea}>
        <RoomPicture
          imageQuery={imageQuery}
          label={`${scene.name} with ${tileNames.join(', ')}`}
          {...pictureSize}
          onTap={(point) => room.selectSurface(findSurfaceId(scene.id, point) ?? surface.id)}
        />
      </View>
      <ScrollContent>
        {imageQuery.currentData?.missingImageProductIds.map((productId) => (
          <Notice
            key={productId}
            tone="warning"
            message={`${productsById.get(productId)?.name ?? 'A tile'} has no image, so its surface is shown plain.`}
          />
        ))}
        <SurfaceTabs surfaces={room.surfaces} selectedId={surface.id} onSelect={room.selectSurface} />
        {productsById.size > 0 && <SurfaceControls key={`${scene.id}/${surface.id}`} room={room} />}
      </ScrollContent>
      <RoomActionBar room={room} params={params} />
    </DetailLayout>
  );
}

/** route.params has a design, or a productId to lay on a suitable surface. surfaceId, deckId and quoteRoom are optional. */
export function RoomPreviewScreen({ route: { params } }) {
  const product = useProductsById(params.productId ? [params.productId] : []).get(params.productId);
  const productsQuery = useListProductsQuery();
  if (!params.design && !product) {
    return <PendingScreen title={TITLE} query={{ ...productsQuery, currentData: undefined }} />;
  }

  return <RoomPreview initialDesign={params.design ?? buildDefaultDesign(product)} params={params} />;
}

const useStyles = createThemedStyles((colors) => ({
  pictureArea: { alignItems: 'center', backgroundColor: colors.viewerBackground },
}));
