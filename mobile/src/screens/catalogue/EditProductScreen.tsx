import type { NewProduct, Product, ProductEdit } from '@marketplace/contract/products';
import type { StaticScreenProps } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useAccount } from '../../api/account';
import { useEditProduct, useProduct } from '../../api/products';
import { ProductForm } from '../../components/productEditor/ProductForm';
import { Screen } from '../../components/ui/Screen';
import { BoxesSkeleton } from '../../components/ui/Skeleton';
import { Awaiting, NotFound } from '../../components/ui/States';
import { ApiError } from '../../lib/apiError';

interface EditorProps {
  product: Product;
  reread: () => Promise<{ data: Product | undefined }>;
}

function Editor({ product, reread }: EditorProps): ReactNode {
  const edit = useEditProduct();
  const seenStock = useRef(product.stock);

  // A stock that was left alone is not sent, so what sold meanwhile stays sold.
  async function save({ stock, ...details }: NewProduct): Promise<void> {
    const expectedStock = seenStock.current;
    const body: ProductEdit =
      stock === expectedStock ? details : { ...details, stock, expectedStock };
    try {
      await edit.mutateAsync({ params: { id: product.id }, body });
    } catch (error) {
      if (error instanceof ApiError && error.code === 'products.stockMoved') {
        seenStock.current = (await reread()).data?.stock ?? expectedStock;
      }
      throw error;
    }
  }

  return <ProductForm product={product} save={save} />;
}

export default function EditProductScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const query = useProduct(route.params.id);
  const { storeId } = useAccount();
  // The form starts from the server's present values, never from a stored copy.
  const [product, setProduct] = useState<Product>();
  if (!product && query.isFetchedAfterMount && query.isSuccess) setProduct(query.data);

  if (product?.storeId === storeId) return <Editor product={product} reread={query.refetch} />;
  return (
    <Screen>
      {product ? <NotFound /> : <Awaiting query={query} skeleton={<BoxesSkeleton />} />}
    </Screen>
  );
}
