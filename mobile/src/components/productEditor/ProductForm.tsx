import { formatAmount } from '@marketplace/contract/money';
import { photoList } from '@marketplace/contract/media';
import {
  productFields,
  stock,
  type NewProduct,
  type Product,
} from '@marketplace/contract/products';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useLocale } from '../../lib/i18n';
import { showToast } from '../../lib/toasts';
import { CategoryField } from '../drafts/CategoryField';
import { PhotoField } from '../photos/PhotoField';
import { sendWithPhotos, usePhotos } from '../photos/usePhotos';
import { FormScreen } from '../ui/FormScreen';
import { LeaveGuard } from '../ui/LeaveGuard';
import { PriceField, typedPrice } from '../ui/PriceField';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';
import { bind, useSchemaForm } from '../ui/useSchemaForm';

const wholeNumber = /^(\d+|\d{1,3}([\s.,]\d{3})+)$/;

const schema = productFields.extend({
  imageKeys: photoList(z.string(), 0),
  priceCents: typedPrice(),
  stock: z
    .string()
    .trim()
    .transform((typed) => (wholeNumber.test(typed) ? Number(typed.replace(/\D/g, '')) : -1))
    .pipe(stock),
});

interface Props {
  /** What the form starts from. Later changes to it leave the typing alone. */
  product?: Product;
  save: (product: NewProduct) => Promise<unknown>;
}

export function ProductForm({ product, save }: Props): ReactNode {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const queue = usePhotos(product?.photos);
  const [defaultValues] = useState(() => ({
    imageKeys: queue.photos.tiles.map(({ id }) => id),
    title: product?.title ?? '',
    categoryId: product?.categoryId ?? '',
    description: product?.description ?? '',
    priceCents: product ? formatAmount(product.priceCents, language) : '',
    stock: String(product?.stock ?? 1),
    active: product?.active ?? true,
  }));
  const { form, submission } = useSchemaForm({
    schema,
    defaultValues,
    async onSubmit(values) {
      await sendWithPhotos(queue, (imageKeys) => save({ ...values, imageKeys }));
      showToast(t('products.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen submission={submission} submitLabel={t('products.save')}>
      <form.Field name="imageKeys">
        {(field) => (
          <PhotoField isPublic queue={queue} hint={t('products.photosHint')} {...bind(field)} />
        )}
      </form.Field>
      <form.Field name="title">
        {(field) => <TextField label={t('products.name')} {...bind(field)} />}
      </form.Field>
      <form.Field name="categoryId">
        {(field) => <CategoryField kind="product" {...bind(field)} />}
      </form.Field>
      <form.Field name="description">
        {(field) => (
          <TextField optional kind="multiline" label={t('products.description')} {...bind(field)} />
        )}
      </form.Field>
      <form.Field name="priceCents">
        {(field) => <PriceField label={t('products.price')} {...bind(field)} />}
      </form.Field>
      <form.Field name="stock">
        {(field) => <TextField kind="whole" label={t('products.stock')} {...bind(field)} />}
      </form.Field>
      <form.Field name="active">
        {(field) => (
          <SwitchRow
            label={t('products.active')}
            hint={t('products.activeHint')}
            {...bind(field)}
          />
        )}
      </form.Field>
      <LeaveGuard form={form} submission={submission} />
    </FormScreen>
  );
}
