import type { ReactNode } from 'react';
import { useCreateProduct } from '../../api/products';
import { ProductForm } from '../../components/productEditor/ProductForm';

export default function NewProductScreen(): ReactNode {
  const create = useCreateProduct();
  return <ProductForm save={(body) => create.mutateAsync({ body })} />;
}
