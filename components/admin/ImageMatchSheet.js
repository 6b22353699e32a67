import { useState } from 'react';
import { matchFileNames } from '../../domain/catalogue/imageFileMatching.js';
import { formatCount, formatTileVariant, joinDetails } from '../../domain/common/formatting.js';
import { useBatchWrite } from '../../hooks/useBatchWrite.js';
import { PickedFileThumbnail } from '../attachments/PickedFileThumbnail.js';
import { ProductRow } from '../catalogue/ProductRow.js';
import { ProductSearchSheet } from '../catalogue/ProductSearchSheet.js';
import {
  Badge,
  Button,
  FULL_LIST_HEIGHT,
  IconButton,
  List,
  ListRow,
  ProgressBar,
  Row,
  Sheet,
  useAsyncAction,
  useOpenSheet,
} from '../ui/index.js';
import { useAddProductImage } from './useAddProductImage.js';

function MatchProductSheet({ fileName, onClose }) {
  const renderProduct = (product) => (
    <ProductRow
      product={product}
      subtitle={joinDetails(product.code, formatTileVariant(product))}
      onPress={() => onClose(product)}
    />
  );
  return <ProductSearchSheet title="Choose its product" subtitle={fileName} renderProduct={renderProduct} />;
}

/** onChange receives another product, or null to leave the image out. */
function MatchRow({ match: { pickedFile, product, isAdded, errorMessage }, isLocked, onChange }) {
  const openSheet = useOpenSheet();
  const { fileName } = pickedFile;
  const isEditable = !isLocked && !isAdded;

  async function pickProduct() {
    const pickedProduct = await openSheet(MatchProductSheet, { fileName });
    if (pickedProduct) onChange(pickedProduct);
  }

  return (
    <Row>
      <ListRow
        title={fileName}
        subtitle={
          errorMessage ?? (product ? joinDetails(product.name, product.code) : 'Tap to choose its product')
        }
        subtitleColor={errorMessage ? 'error' : 'secondaryText'}
        leading={<PickedFileThumbnail pickedFile={pickedFile} />}
        padding="sm"
        onPress={isEditable ? pickProduct : undefined}
        style={{ flex: 1 }}
      />
      {isAdded && <Badge tone="success" label="Added" />}
      {!product && <Badge tone="warning" label="No match" />}
      {product && isEditable && (
        <IconButton icon="x" label={`Don’t add ${fileName}`} variant="plain" onPress={() => onChange(null)} />
      )}
    </Row>
  );
}

function buildMatches(pickedFiles, products) {
  const matchedProducts = matchFileNames(
    pickedFiles.map(({ fileName }) => fileName),
    products,
  );
  return pickedFiles.map((pickedFile, index) => ({
    id: pickedFile.uri,
    pickedFile,
    product: matchedProducts[index],
    isEdited: false,
    isAdded: false,
    errorMessage: null,
  }));
}

/** Adds each picked image to the product whose code is in its file name. A rejected image does not stop the rest. */
export function ImageMatchSheet({ pickedFiles, products, onClose }) {
  const addImage = useAddProductImage();
  const [matches, setMatches] = useState(() => buildMatches(pickedFiles, products));
  const pendingMatches = matches.filter(({ product, isAdded }) => product && !isAdded);

  function updateMatch(id, changes) {
    setMatches((current) => current.map((match) => (match.id === id ? { ...match, ...changes } : match)));
  }

  async function uploadMatch({ id, pickedFile, product }) {
    try {
      await addImage(product, pickedFile);
      updateMatch(id, { isAdded: true, errorMessage: null });
    } catch (error) {
      if (error.code === 'offline') throw error;
      updateMatch(id, { errorMessage: error.userMessage });
    }
  }

  const { progress, writeAll } = useBatchWrite(uploadMatch);
  const upload = useAsyncAction(() => writeAll(pendingMatches));

  return (
    <Sheet
      title="Match images"
      subtitle="By the code in each file name"
      listHeight={FULL_LIST_HEIGHT}
      toolbar={progress !== null && <ProgressBar fraction={progress} label="Adding images" />}
      hasUnsavedInput={upload.isPending || pendingMatches.some(({ isEdited }) => isEdited)}
      errorMessage={upload.errorMessage}
      footer={
        pendingMatches.length > 0 ? (
          <Button
            label={`Add ${formatCount(pendingMatches.length, 'image')}`}
            fill
            isLoading={upload.isPending}
            onPress={upload.run}
          />
        ) : (
          <Button label="Done" fill onPress={() => onClose()} />
        )
      }
    >
      <List
        items={matches}
        renderItem={(match) => (
          <MatchRow
            match={match}
            isLocked={upload.isPending}
            onChange={(product) => updateMatch(match.id, { product, isEdited: true, errorMessage: null })}
          />
        )}
        isInSheet
      />
    </Sheet>
  );
}
