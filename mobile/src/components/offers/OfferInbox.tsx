import { offerStages, type OfferStage } from '@marketplace/contract/offerFlow';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useOfferCounts } from '../../api/offers';
import { haptics } from '../../lib/haptics';
import { useLocale } from '../../lib/i18n';
import { AppText } from '../ui/AppText';
import { countLabel } from '../ui/Badge';
import { useLargeText } from '../ui/largeText';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { OfferList } from './OfferList';

interface StagesProps {
  value: OfferStage;
  onChange: (stage: OfferStage) => void;
}

/** Each count stands under its name, so that all four fit one line of a phone. */
function Stages({ value, onChange }: StagesProps): ReactNode {
  const { t } = useLocale();
  const counts = useOfferCounts('store');
  const isLarge = useLargeText();
  return (
    <Row wrap gap="xs" role="radiogroup" aria-label={t('offers.show')} style={styles.stages}>
      {offerStages.map((stage) => {
        const chosen = stage === value;
        const color = chosen ? 'background' : 'text';
        return (
          <Touchable
            key={stage}
            role="radio"
            aria-checked={chosen}
            style={styles.stage(chosen, isLarge)}
            onPress={() => {
              haptics.tap();
              onChange(stage);
            }}
          >
            <AppText size="small" color={color}>
              {t(`offers.stage.${stage}`)}
            </AppText>
            <AppText size="large" bold color={color}>
              {counts ? countLabel(counts[stage]) : '–'}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function OfferInbox(): ReactNode {
  const { t } = useLocale();
  const [stage, setStage] = useState<OfferStage>('needs_reply');
  return (
    <OfferList
      role="store"
      stage={stage}
      header={<Stages value={stage} onChange={setStage} />}
      empty={{
        icon: 'file-tray-outline',
        title: t('offers.inboxEmpty'),
        hint: t(`offers.stageHint.${stage}`),
      }}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  stages: { marginBottom: theme.space.xs },
  stage: (chosen: boolean, inPairs: boolean) => ({
    flexGrow: 1,
    flexBasis: inPairs ? '45%' : 'auto',
    minWidth: '20%',
    alignItems: 'center',
    paddingHorizontal: theme.space.xs,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.box,
    backgroundColor: chosen ? theme.colors.text : theme.colors.surface,
  }),
}));
