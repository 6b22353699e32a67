import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ProductImagesCard } from '../../components/admin/ProductImagesCard.js';
import { ProductTagsCard } from '../../components/admin/ProductTagsCard.js';
import { useConfirmCoverage } from '../../components/admin/useConfirmCoverage.js';
import { CheckboxField } from '../../components/forms/CheckboxField.js';
import { createFormResolver } from '../../components/forms/createFormResolver.js';
import {
  Card,
  FormScreen,
  Row,
  SectionHeader,
  TextField,
  useConflictResolution,
  useShowToast,
} from '../../components/ui/index.js';
import { buildProductSchema } from '../../domain/catalogue/productSchemas.js';
import { createSpellingNormalizer } from '../../domain/catalogue/spellings.js';
import { formatTags } from '../../domain/catalogue/tags.js';
import { pickChanges } from '../../domain/common/changes.js';
import { formatDecimalInput } from '../../domain/common/decimalInput.js';
import { formatTileSize } from '../../domain/common/formatting.js';
import { generateId } from '../../domain/common/ids.js';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { useSession } from '../../hooks/useSession.js';
import { useSaveProductMutation } from '../../store/adminApi.js';

const EMPTY_PRODUCT = {
  code: '',
  name: '',
  brand: '',
  finish: '',
  colour: '',
  tags: [],
  sizeMm: { w: '', h: '' },
  piecesPerBox: '',
  boxCoverageM2: '',
  weightKgPerBox: null,
  active: true,
};

const CONFLICT_FIELDS = {
  code: { label: 'Code' },
  name: { label: 'Name' },
  brand: { label: 'Brand' },
  finish: { label: 'Finish' },
  colour: { label: 'Colour' },
  tags: { label: 'Tags' },
  sizeMm: { label: 'Size', formatValue: formatTileSize },
  piecesPerBox: { label: 'Pieces per box' },
  boxCoverageM2: { label: 'Box covers', formatValue: (areaM2) => `${areaM2} m²` },
  weightKgPerBox: { label: 'Box weight', formatValue: (weightKg) => `${weightKg} kg` },
  active: { label: 'In the catalogue' },
};

function buildInput(
  { code, name, brand, finish, colour, tags, sizeMm, piecesPerBox, boxCoverageM2, weightKgPerBox, active },
  locale,
) {
  const numberTexts = {
    sizeMm: { w: String(sizeMm.w), h: String(sizeMm.h) },
    piecesPerBox: String(piecesPerBox),
    boxCoverageM2: formatDecimalInput(boxCoverageM2, locale),
    weightKgPerBox: formatDecimalInput(weightKgPerBox ?? '', locale),
  };
  return { code, name, brand, finish, colour, active, tags: formatTags(tags), ...numberTexts };
}

/** Edits route.params.product, or creates a product when there is none. */
export function ProductFormScreen({ navigation, route }) {
  const storedProduct = route.params?.product ?? null;
  const showToast = useShowToast();
  const { company } = useSession();
  const [sendProduct] = useSaveProductMutation();
  const saveProduct = useConflictResolution((save) => sendProduct(save).unwrap(), CONFLICT_FIELDS);
  const confirmCoverage = useConfirmCoverage(storedProduct);
  const productsById = useProductsById();
  const [productId] = useState(() => storedProduct?.id ?? generateId());
  const form = useForm({
    defaultValues: buildInput(storedProduct ?? EMPTY_PRODUCT, company.locale),
    resolver: createFormResolver(buildProductSchema(company)),
  });

  /** Only edited fields change, and only to another product's spelling, so a brand of one product can be corrected. */
  function applyCatalogueSpellings(values) {
    const otherProducts = [...productsById.values()].filter(({ id }) => id !== productId);
    const changes = pickChanges(storedProduct ?? EMPTY_PRODUCT, values);
    return { ...values, ...createSpellingNormalizer(otherProducts)(changes) };
  }

  async function submitProduct(typedValues) {
    const values = applyCatalogueSpellings(typedValues);
    return saveProduct({ id: productId, record: storedProduct, values: await confirmCoverage(values) });
  }

  function finishEditing(product) {
    showToast({ message: storedProduct ? 'Product saved' : 'Product saved. Add its images next.' });
    if (storedProduct) navigation.goBack();
    else navigation.replace('ProductForm', { product });
  }

  return (
    <FormScreen
      title={storedProduct ? 'Edit product' : 'New product'}
      form={form}
      submitLabel="Save product"
      onSubmit={submitProduct}
      onSaved={finishEditing}
    >
      {storedProduct && <ProductImagesCard productId={productId} />}
      <Card gap="sm">
        <TextField form={form} name="name" label="Name" type="name" nextFieldName="code" />
        <TextField
          form={form}
          name="code"
          label="Code"
          autoCapitalize="characters"
          autoCorrect={false}
          nextFieldName="brand"
        />
        <TextField form={form} name="brand" label="Brand" type="name" nextFieldName="finish" />
        <Row align="flex-start">
          <TextField form={form} name="finish" label="Finish" type="name" nextFieldName="colour" fill />
          <TextField form={form} name="colour" label="Colour" type="name" nextFieldName="sizeMm.w" fill />
        </Row>
        {storedProduct && (
          <CheckboxField
            form={form}
            name="active"
            title="In the catalogue"
            subtitle="Untick to hide it. Existing quotes keep it."
          />
        )}
      </Card>
      <SectionHeader title="Size and packing" />
      <Card gap="sm">
        <Row align="flex-start">
          <TextField form={form} name="sizeMm.w" label="Width" type="integer" unit="mm" fill />
          <TextField form={form} name="sizeMm.h" label="Length" type="integer" unit="mm" fill />
        </Row>
        <TextField form={form} name="piecesPerBox" label="Pieces per box" type="integer" />
        <Row align="flex-start">
          <TextField form={form} name="boxCoverageM2" label="Box covers" type="decimal" unit="m²" fill />
          <TextField
            form={form}
            name="weightKgPerBox"
            label="Box weight"
            type="decimal"
            unit="kg"
            placeholder="Optional"
            fill
          />
        </Row>
      </Card>
      <SectionHeader title="Tags for search" />
      <ProductTagsCard form={form} />
    </FormScreen>
  );
}
