import { useState } from 'react';
import { AREA_UNIT_LABELS } from '../../domain/quotes/area.js';
import { useAreaUnit } from '../../hooks/useAreaUnit.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useExportRoomImageMutation } from '../../store/roomApi.js';
import { useFileActions } from '../media/useFileActions.js';
import { Button, CheckboxRow, Sheet, Text, useAsyncAction, useOpenSheet } from '../ui/index.js';

function ShareRoomSheet({ designs, onClose }) {
  const { areaUnit } = useAreaUnit();
  const { selectedPriceList } = usePriceLists();
  const { shareFile } = useFileActions();
  const [exportImage] = useExportRoomImageMutation();
  const [includesPrices, setIncludesPrices] = useState(false);

  const sharing = useAsyncAction(async () => {
    const priceListId = includesPrices && selectedPriceList ? selectedPriceList.id : null;
    await shareFile(await exportImage({ designs, priceListId, areaUnit }).unwrap());
    onClose();
  });

  return (
    <Sheet
      title={designs.length > 1 ? 'Share this comparison' : 'Share this room'}
      errorMessage={sharing.errorMessage}
      footer={
        <Button label="Share image" icon="share-2" fill isLoading={sharing.isPending} onPress={sharing.run} />
      }
    >
      <Text color="secondaryText">
        The image names your company and the tiles, and says that it is an illustration.
      </Text>
      {selectedPriceList && (
        <CheckboxRow
          title="Include prices"
          subtitle={`${selectedPriceList.name}, per ${AREA_UNIT_LABELS[areaUnit]}`}
          isChecked={includesPrices}
          disabled={sharing.isPending}
          onChange={setIncludesPrices}
        />
      )}
    </Sheet>
  );
}

/** Returns shareRoom(designs), which shares one design, or a comparison of several, as an image. */
export function useShareRoom() {
  const openSheet = useOpenSheet();
  return (designs) => openSheet(ShareRoomSheet, { designs });
}
