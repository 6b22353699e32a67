import { listStoredChangeMessages } from '../../../domain/quotes/draftConflicts.js';
import { useProductsById } from '../../../hooks/useCatalogue.js';
import { useSession } from '../../../hooks/useSession.js';
import { Button, InsetCard, Sheet, Text } from '../../ui/index.js';
import { ChangeList } from './ChangeList.js';

/** Closes with 'reload', with 'rebase' to apply the user's edits to storedQuote, or with 'cancel'. */
export function DraftConflictSheet({ savedQuote, storedQuote, isEdited, onClose }) {
  const productsById = useProductsById();
  const { locale } = useSession().company;
  const messages = listStoredChangeMessages({ savedQuote, storedQuote }, { productsById, locale });
  const footer = (
    <>
      <Button label="Not now" variant="neutral" fill onPress={() => onClose('cancel')} />
      <Button
        label="Reload"
        variant={isEdited ? 'tinted' : undefined}
        fill
        onPress={() => onClose('reload')}
      />
      {isEdited && <Button label="Keep my changes" fill onPress={() => onClose('rebase')} />}
    </>
  );

  return (
    <Sheet title="Changed on another device" footer={footer}>
      {messages.length > 0 && (
        <InsetCard>
          <ChangeList messages={messages} />
        </InsetCard>
      )}
      <Text color="secondaryText">
        {isEdited
          ? 'Nothing was saved or sent. Reload drops your changes. If you keep them, they go on top of the newer version for you to check and save.'
          : 'Reload to see the latest version, then try again.'}
      </Text>
    </Sheet>
  );
}
