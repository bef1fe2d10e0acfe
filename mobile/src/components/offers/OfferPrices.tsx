import type { Offer } from '@marketplace/contract/offers';
import type { ReactNode } from 'react';
import { useLocale, type Locale } from '../../lib/i18n';
import { Figure, Figures } from '../ui/Figures';

/** Such as "€10.00 less than asked". */
export function differenceOf(priceCents: number, askingPriceCents: number, { t }: Locale): string {
  const amount = Math.abs(priceCents - askingPriceCents);
  return t(priceCents < askingPriceCents ? 'offers.lessThanAsked' : 'offers.moreThanAsked', {
    amount,
  });
}

export function OfferPrices({ offer }: { offer: Offer }): ReactNode {
  const locale = useLocale();
  const { t, euros } = locale;
  const { askingPriceCents: asking, counterPriceCents: counter, agreedPriceCents: agreed } = offer;
  if (counter === null) {
    return (
      <Figures>
        <Figure
          label={t(agreed === null ? 'sell.askingPrice' : 'offers.agreedPrice')}
          value={euros(asking)}
        />
      </Figures>
    );
  }
  return (
    <Figures>
      <Figure label={t('sell.askingPrice')} value={euros(asking)} superseded />
      <Figure
        label={t(agreed === null ? 'offers.counterPrice' : 'offers.agreedPrice')}
        value={euros(counter)}
        remark={differenceOf(counter, asking, locale)}
      />
    </Figures>
  );
}
