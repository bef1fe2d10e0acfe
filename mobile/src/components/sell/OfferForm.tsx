import type { CategoryTopic } from '@marketplace/contract/categories';
import { conditions, newOffer } from '@marketplace/contract/offers';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCategories } from '../../api/categories';
import { useSendOffer } from '../../api/offers';
import type { Draft } from '../../lib/drafts/draft';
import { useLocale } from '../../lib/i18n';
import { showToast } from '../../lib/toasts';
import { CategoryField } from '../drafts/CategoryField';
import { DraftScreen } from '../drafts/DraftScreen';
import { useDraftForm } from '../drafts/useDraftForm';
import { PhotoField, photoTiles } from '../photos/PhotoField';
import { StoreField } from '../storePicker/StoreField';
import { ExplainedChoice } from '../ui/ExplainedChoice';
import { PriceField, typedPrice } from '../ui/PriceField';
import { TextField } from '../ui/TextField';
import { bind } from '../ui/useSchemaForm';
import { blankOffer, type OfferValues } from './offerValues';

const schema = newOffer.extend({ imageKeys: photoTiles, askingPriceCents: typedPrice() });

export function OfferForm({ draft }: { draft: Draft<OfferValues> }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { data: categories } = useCategories('offer');
  const { form, queue, sending } = useDraftForm({
    draft,
    blank: blankOffer,
    schema,
    send: useSendOffer().mutateAsync,
    onSent(id) {
      showToast(t('sell.sent'));
      navigation.navigate('Offer', { id });
    },
  });

  const topicOf = ({ values }: { values: OfferValues }): CategoryTopic =>
    categories?.find(({ id }) => id === values.categoryId)?.topic ?? 'other';
  const conditionOptions = conditions.map((value) => ({
    value,
    label: t(`offers.condition.${value}`),
    meaning: t(`sell.conditionMeans.${value}`),
  }));

  return (
    <DraftScreen sending={sending} submitLabel={t('sell.send')} footnote={t('sell.promise')}>
      <form.Field name="imageKeys">
        {(field) => (
          <form.Subscribe selector={topicOf}>
            {(topic) => (
              <PhotoField queue={queue} hint={t(`sell.photoHint.${topic}`)} {...bind(field)} />
            )}
          </form.Subscribe>
        )}
      </form.Field>
      <form.Field name="categoryId">
        {(field) => <CategoryField kind="offer" {...bind(field)} />}
      </form.Field>
      <form.Field name="title">
        {(field) => (
          <TextField
            label={t('sell.title')}
            placeholder={t('sell.titleExample')}
            {...bind(field)}
          />
        )}
      </form.Field>
      <form.Field name="condition">
        {(field) => (
          <ExplainedChoice
            label={t('sell.condition')}
            options={conditionOptions}
            {...bind(field)}
          />
        )}
      </form.Field>
      <form.Field name="description">
        {(field) => (
          <TextField
            optional
            kind="multiline"
            label={t('sell.description')}
            placeholder={t('sell.descriptionExample')}
            {...bind(field)}
          />
        )}
      </form.Field>
      <form.Field name="askingPriceCents">
        {(field) => <PriceField label={t('sell.askingPrice')} {...bind(field)} />}
      </form.Field>
      <form.Field name="storeId">
        {(field) => <StoreField service="offers" {...bind(field)} />}
      </form.Field>
    </DraftScreen>
  );
}
