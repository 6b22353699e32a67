import { useForm } from 'react-hook-form';
import { lazy, mixed } from 'yup';
import { buildPaymentSchema, orderDetailsSchema } from '../../domain/orders/orderSchemas.js';
import { useSession } from '../../hooks/useSession.js';
import { useGetLeadQuery } from '../../store/leadApi.js';
import { useListOrdersInfiniteQuery } from '../../store/orderApi.js';
import { createFormResolver } from '../forms/createFormResolver.js';
import { getPagedItems } from '../ui/index.js';

/** Returns the lead's site address and the tax ID of the client's latest order, as they load. */
function useKnownDetails({ leadId, ownerId, clientName }) {
  const { data: lead } = useGetLeadQuery({ leadId, ownerId });
  const ordersQuery = useListOrdersInfiniteQuery({
    ownerId,
    filterName: 'confirmed',
    searchText: clientName,
  });
  const lastOrder = getPagedItems(ordersQuery.data).find(
    (order) => order.leadId === leadId && order.clientTaxId,
  );
  return { deliveryAddress: lead?.siteAddress ?? '', clientTaxId: lastOrder?.clientTaxId ?? '' };
}

/** The order's details and its advance, which submits as null when its amount is empty. */
export function useConvertForm(quote) {
  const { company, currentDate } = useSession();
  const paymentSchema = buildPaymentSchema({
    locale: company.locale,
    currency: quote.currency,
    currentDate,
    maxAmount: quote.amountPayable,
  });
  const advance = lazy((input) =>
    input?.amount?.trim()
      ? paymentSchema
      : mixed()
          .nullable()
          .transform(() => null),
  );

  return useForm({
    values: {
      ...useKnownDetails(quote),
      deliveryDate: '',
      purchaseOrderNumber: '',
      advance: { amount: '', paidOn: currentDate, method: 'cash', reference: '' },
    },
    resetOptions: { keepDirtyValues: true },
    resolver: createFormResolver(orderDetailsSchema.shape({ advance })),
  });
}
