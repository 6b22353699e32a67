import { useWatch } from 'react-hook-form';
import { formatPriceListSummary } from '../../domain/catalogue/priceLists.js';
import { toggleValue } from '../../domain/common/arrays.js';
import { isSuperAdmin } from '../../domain/company/roles.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useSession } from '../../hooks/useSession.js';
import { CheckboxRow, ListCard, Notice } from '../ui/index.js';

/** Edits the form field priceListIds. */
export function PriceListChoices({ form }) {
  const { currentDate } = useSession();
  const { priceLists } = usePriceLists();
  const [role, selectedIds] = useWatch({ control: form.control, name: ['role', 'priceListIds'] });
  const toggleId = (id) => form.setValue('priceListIds', toggleValue(selectedIds, id), { shouldDirty: true });
  if (isSuperAdmin({ role })) return <Notice tone="info" message="A super admin can use every price list." />;

  return (
    <>
      {priceLists.length > 0 && (
        <ListCard>
          {priceLists.map((priceList) => (
            <CheckboxRow
              key={priceList.id}
              title={priceList.name}
              subtitle={formatPriceListSummary(priceList, currentDate)}
              padding="md"
              isChecked={selectedIds.includes(priceList.id)}
              onChange={() => toggleId(priceList.id)}
            />
          ))}
        </ListCard>
      )}
      {!priceLists.some(({ id }) => selectedIds.includes(id)) && (
        <Notice tone="warning" message="Without a price list they can browse but not quote." />
      )}
    </>
  );
}
