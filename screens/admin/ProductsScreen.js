import { useMemo } from 'react';
import { AdminList } from '../../components/admin/AdminList.js';
import { ImageMatchSheet } from '../../components/admin/ImageMatchSheet.js';
import { ExportSheet } from '../../components/exports/ExportSheet.js';
import { Thumbnail } from '../../components/media/MediaImage.js';
import {
  Badge,
  Button,
  Chevron,
  EmptyState,
  RowCard,
  useOpenSheet,
  useToastAction,
} from '../../components/ui/index.js';
import { buildProductIndex, searchCatalogue } from '../../domain/catalogue/catalogueSearch.js';
import { formatCount, joinDetails } from '../../domain/common/formatting.js';
import { useSearchText } from '../../hooks/useSearchText.js';
import { useServices } from '../../hooks/useServices.js';
import { useListProductsQuery } from '../../store/catalogueApi.js';

export function ProductsScreen({ navigation }) {
  const openSheet = useOpenSheet();
  const { pickers } = useServices().device;
  const productsQuery = useListProductsQuery();
  const { searchText, fieldProps } = useSearchText();
  const productIndex = useMemo(() => buildProductIndex(productsQuery.data ?? []), [productsQuery.data]);
  const { products } = useMemo(
    () => searchCatalogue(productIndex, { searchText }),
    [productIndex, searchText],
  );
  const missingImageCount = products.filter(({ thumbnailUrl }) => thumbnailUrl === null).length;

  const imagePick = useToastAction(async () => {
    const pickedFiles = await pickers.pickFiles({ mimeTypes: ['image/*'], isMultiple: true });
    if (pickedFiles.length > 0) {
      await openSheet(ImageMatchSheet, { pickedFiles, products: productIndex.products });
    }
  });

  const renderProduct = (product) => (
    <RowCard
      title={product.name}
      subtitle={joinDetails(product.code, product.brand)}
      leading={<Thumbnail url={product.thumbnailUrl} size={44} />}
      trailing={product.active ? <Chevron /> : <Badge label="Not sold" />}
      onPress={() => navigation.navigate('ProductForm', { product })}
    />
  );

  return (
    <AdminList
      title="Products"
      subtitle={joinDetails(
        formatCount(products.length, 'product'),
        missingImageCount > 0 && `${missingImageCount} with no image`,
      )}
      action={{
        icon: 'download',
        label: 'Export',
        onPress: () => openSheet(ExportSheet, { kind: 'products' }),
      }}
      query={productsQuery}
      searchProps={{ label: 'Search products', placeholder: 'Name, code or size', ...fieldProps }}
      items={products}
      renderItem={renderProduct}
      emptyState={
        <EmptyState
          icon="grid"
          title={searchText ? 'No products match' : 'No products yet'}
          message="Add one here, or import a spreadsheet."
        />
      }
      buttons={
        <>
          <Button label="Match images" variant="tinted" fill onPress={imagePick.run} />
          <Button label="New product" fill onPress={() => navigation.navigate('ProductForm')} />
        </>
      }
    />
  );
}
