import { array } from 'yup';
import { buildFieldTest } from '../../domain/common/fields.js';
import { MAX_PAYMENT_COUNT } from '../../domain/common/limits.js';
import { DEFAULT_COMPANY_SETTINGS } from '../../domain/company/companySettings.js';
import {
  buildPaymentSchema,
  cancellationSchema,
  optionalDateSchema,
  orderDetailsSchema,
} from '../../domain/orders/orderSchemas.js';
import { signatureSchema } from '../../domain/orders/signature.js';
import { idSchema } from '../requests/schemas.js';
import { buildChangesSchema, versionSchema } from '../requests/versions.js';

const paymentSchema = buildPaymentSchema({ locale: DEFAULT_COMPANY_SETTINGS.locale })
  .shape({ id: idSchema })
  .noUnknown();
const paymentsSchema = array(paymentSchema.required())
  .required()
  .test(
    buildFieldTest(
      'count',
      (payments) => payments.length <= MAX_PAYMENT_COUNT,
      `An order can have up to ${MAX_PAYMENT_COUNT} payments.`,
    ),
  )
  .test(
    buildFieldTest(
      'distinct-ids',
      (payments) => new Set(payments.map((payment) => payment?.id)).size === payments.length,
    ),
  );

const ORDER_KEY_FIELDS = { orderId: idSchema, expectedVersion: versionSchema };

export const CONVERSION_FIELDS = {
  quoteId: idSchema,
  expectedVersion: versionSchema,
  details: orderDetailsSchema.noUnknown(),
  advance: paymentSchema.nullable(),
  signature: signatureSchema.nullable(),
};

export const UPDATE_FIELDS = {
  ...ORDER_KEY_FIELDS,
  changes: buildChangesSchema({
    ...orderDetailsSchema.fields,
    payments: paymentsSchema,
    dispatchedOn: optionalDateSchema,
    deliveredOn: optionalDateSchema,
  }),
};

export const CANCELLATION_FIELDS = { ...ORDER_KEY_FIELDS, ...cancellationSchema.fields };
