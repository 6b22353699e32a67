import { useWatch } from 'react-hook-form';
import { useServices } from '../../hooks/useServices.js';
import { PickedFileThumbnail } from '../attachments/PickedFileThumbnail.js';
import { Thumbnail } from '../media/MediaImage.js';
import { IconButton, ListRow, Row, useToastAction } from '../ui/index.js';

/** Edits the form fields logoUrl (the stored logo) and pickedLogo (a file that replaces it). */
export function LogoField({ form }) {
  const { pickers } = useServices().device;
  const [logoUrl, pickedLogo] = useWatch({ control: form.control, name: ['logoUrl', 'pickedLogo'] });
  const hasLogo = Boolean(pickedLogo ?? logoUrl);

  const logoPick = useToastAction(async () => {
    const [pickedFile] = await pickers.pickPhotos({});
    if (pickedFile) form.setValue('pickedLogo', pickedFile, { shouldDirty: true });
  });

  function removeLogo() {
    form.setValue('pickedLogo', null);
    form.setValue('logoUrl', null, { shouldDirty: true });
  }

  return (
    <Row>
      <ListRow
        title={hasLogo ? 'Change logo' : 'Add a logo'}
        subtitle="Printed on quotes and decks"
        leading={
          pickedLogo ? <PickedFileThumbnail pickedFile={pickedLogo} /> : <Thumbnail url={logoUrl} size={44} />
        }
        padding="none"
        onPress={logoPick.run}
        style={{ flex: 1 }}
      />
      {hasLogo && <IconButton icon="trash-2" label="Remove logo" onPress={removeLogo} />}
    </Row>
  );
}
