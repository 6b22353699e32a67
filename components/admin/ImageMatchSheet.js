import { useMemo, useState } from 'react';
import { matchFileNames } from '../../domain/catalogue/imageFileMatching.js';
import { formatCount, joinDetails } from '../../domain/common/formatting.js';
import { PickedFileThumbnail } from '../attachments/PickedFileThumbnail.js';
import {
  Badge,
  Button,
  FULL_LIST_HEIGHT,
  List,
  ListRow,
  ProgressBar,
  Sheet,
  useAsyncAction,
} from '../ui/index.js';
import { useAddProductImage } from './useAddProductImage.js';
import { useBatchWrite } from './useBatchWrite.js';

const ADDED = 'added';

function MatchRow({ match: { pickedFile, product }, outcome }) {
  const errorMessage = outcome?.userMessage;
  const target = product
    ? joinDetails(product.name, product.code)
    : 'The name must contain one product’s code';

  return (
    <ListRow
      title={pickedFile.fileName}
      subtitle={errorMessage ?? target}
      subtitleColor={errorMessage ? 'error' : 'secondaryText'}
      leading={<PickedFileThumbnail pickedFile={pickedFile} />}
      trailing={
        (outcome === ADDED && <Badge tone="success" label="Added" />) ||
        (!product && <Badge tone="warning" label="No match" />)
      }
      padding="sm"
    />
  );
}

/** Adds each picked image to the product whose code is in its file name. A rejected image does not stop the rest. */
export function ImageMatchSheet({ pickedFiles, products, onClose }) {
  const addImage = useAddProductImage();
  // Maps a file's uri to ADDED or to its error.
  const [outcomes, setOutcomes] = useState({});
  const matches = useMemo(() => {
    const matchedProducts = matchFileNames(
      pickedFiles.map(({ fileName }) => fileName),
      products,
    );
    return pickedFiles.map((pickedFile, index) => ({
      id: pickedFile.uri,
      pickedFile,
      product: matchedProducts[index],
    }));
  }, [pickedFiles, products]);
  const pendingMatches = matches.filter(({ id, product }) => product && outcomes[id] !== ADDED);

  async function uploadMatch({ id, pickedFile, product }) {
    const outcome = await addImage(product, pickedFile).then(
      () => ADDED,
      (error) => error,
    );
    if (outcome.code === 'offline') throw outcome;
    setOutcomes((current) => ({ ...current, [id]: outcome }));
  }

  const { progress, writeAll } = useBatchWrite(uploadMatch);
  const upload = useAsyncAction(() => writeAll(pendingMatches));

  return (
    <Sheet
      title="Match images"
      subtitle="By the product code in each file name"
      listHeight={FULL_LIST_HEIGHT}
      toolbar={progress !== null && <ProgressBar fraction={progress} label="Adding images" />}
      hasUnsavedInput={upload.isPending}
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
        renderItem={(match) => <MatchRow match={match} outcome={outcomes[match.id]} />}
        isInSheet
      />
    </Sheet>
  );
}
