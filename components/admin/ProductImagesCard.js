import { listFaceUrls } from '../../domain/catalogue/productFaces.js';
import { MAX_PRODUCT_IMAGE_COUNT } from '../../domain/common/limits.js';
import { UserError } from '../../domain/common/UserError.js';
import { useBatchWrite } from '../../hooks/useBatchWrite.js';
import { useServices } from '../../hooks/useServices.js';
import {
  useRemoveProductImageMutation,
  useSetFirstProductImageMutation,
  useSetProductImageFaceMutation,
} from '../../store/adminApi.js';
import { useGetProductQuery } from '../../store/catalogueApi.js';
import { Thumbnail } from '../media/MediaImage.js';
import {
  Button,
  Card,
  MenuSheet,
  Notice,
  QueryBoundary,
  Row,
  SecondaryText,
  Touchable,
  useCommands,
  useConfirmDeletion,
  useOpenSheet,
} from '../ui/index.js';
import { useAddProductImage } from './useAddProductImage.js';

function ImageButton({ url, label, isFace, ...touchableProps }) {
  return (
    <Touchable aria-label={isFace ? label : `${label}, not a face`} {...touchableProps}>
      <Thumbnail url={url} size={68} />
      {!isFace && (
        <SecondaryText variant="caption" align="center">
          Not a face
        </SecondaryText>
      )}
    </Touchable>
  );
}

/** A stored product's images. Each change is saved at once. */
export function ProductImagesCard({ productId }) {
  const openSheet = useOpenSheet();
  const confirmDeletion = useConfirmDeletion();
  const { pickers } = useServices().device;
  const productQuery = useGetProductQuery(productId);
  const product = productQuery.data;
  const imageUrls = product?.imageUrls ?? [];
  const addImage = useAddProductImage();
  const [setFirstImage] = useSetFirstProductImageMutation();
  const [removeImage] = useRemoveProductImageMutation();
  const [setImageFace] = useSetProductImageFaceMutation();
  const { writeAll } = useBatchWrite((pickedFile) => addImage(product, pickedFile));

  async function addImages() {
    const pickedFiles = await pickers.pickPhotos({ isMultiple: true });
    const imageCount = imageUrls.length + pickedFiles.length;
    if (imageCount > MAX_PRODUCT_IMAGE_COUNT) {
      throw new UserError(
        `imageCount ${imageCount} exceeds MAX_PRODUCT_IMAGE_COUNT ${MAX_PRODUCT_IMAGE_COUNT}`,
        `A product can have up to ${MAX_PRODUCT_IMAGE_COUNT} images.`,
      );
    }
    if (pickedFiles.length > 0) await writeAll(pickedFiles);
  }

  const changeImage = (sendChange, image) => sendChange(image).unwrap();
  const { commands, pendingName, errorMessage } = useCommands({ addImages, changeImage });

  function openImageMenu(url) {
    const image = { product, imageUrl: url };
    const isFace = listFaceUrls(product).includes(url);
    const actions = [
      {
        label: 'Make it the first image',
        icon: 'star',
        isDisabled: url === imageUrls[0],
        onPress: () => commands.changeImage(setFirstImage, image),
      },
      {
        label: isFace ? 'Mark as not a face' : 'Mark as a face',
        description: isFace
          ? 'It stays in the gallery, but isn’t laid in rooms'
          : 'It is laid in rooms again',
        icon: isFace ? 'eye-off' : 'eye',
        onPress: () => commands.changeImage(setImageFace, { ...image, isFace: !isFace }),
      },
      {
        label: 'Delete image',
        icon: 'trash-2',
        isDestructive: true,
        onPress: async () => (await confirmDeletion('image')) && commands.changeImage(removeImage, image),
      },
    ];
    openSheet(MenuSheet, { title: 'Image', actions });
  }

  return (
    <Card>
      <QueryBoundary query={productQuery} isCompact>
        {() =>
          imageUrls.length > 0 && (
            <Row wrap align="flex-start">
              {imageUrls.map((url, index) => (
                <ImageButton
                  key={url}
                  url={url}
                  label={`Image ${index + 1}`}
                  isFace={listFaceUrls(product).includes(url)}
                  disabled={pendingName !== null}
                  onPress={() => openImageMenu(url)}
                />
              ))}
            </Row>
          )
        }
      </QueryBoundary>
      <SecondaryText>
        Rooms are laid with these images. Tap one that isn’t a face of the tile to leave it out.
      </SecondaryText>
      <Notice message={errorMessage} />
      <Button
        label="Add images"
        icon="image"
        variant="outline"
        isDisabled={!product}
        isLoading={pendingName !== null}
        onPress={commands.addImages}
      />
    </Card>
  );
}
