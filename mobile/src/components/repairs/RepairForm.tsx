import { serviceTypes } from '@marketplace/contract/repairs';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useRequestRepair } from '../../api/repairs';
import { tomorrow } from '../../lib/calendarDay';
import type { Draft } from '../../lib/drafts/draft';
import { useLocale } from '../../lib/i18n';
import { showToast } from '../../lib/toasts';
import { CategoryField } from '../drafts/CategoryField';
import { DraftScreen } from '../drafts/DraftScreen';
import { useDraftForm } from '../drafts/useDraftForm';
import { PhotoField } from '../photos/PhotoField';
import { StoreField } from '../storePicker/StoreField';
import { ExplainedChoice } from '../ui/ExplainedChoice';
import { TextField } from '../ui/TextField';
import { bind } from '../ui/useSchemaForm';
import { PickupFields } from './PickupFields';
import { blankRepair, repairSchema, type RepairValues } from './repairValues';

export function RepairForm({ draft }: { draft: Draft<RepairValues> }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const model = useRef<TextInput>(null);
  const issue = useRef<TextInput>(null);
  const { form, queue, sending } = useDraftForm({
    draft,
    blank: blankRepair,
    schema: repairSchema,
    send: useRequestRepair().mutateAsync,
    onSent(id) {
      showToast(t('repairs.form.sent'));
      // Someone who has left in the meantime stays where they are.
      if (navigation.isFocused()) navigation.dispatch(StackActions.replace('Repair', { id }));
    },
  });

  const serviceOptions = serviceTypes.map((value) => ({
    value,
    label: t(`repairs.service.${value}`),
    meaning: t(`repairs.form.serviceMeans.${value}`),
  }));

  return (
    <DraftScreen
      sending={sending}
      submitLabel={t('repairs.form.send')}
      footnote={t('repairs.form.promise')}
    >
      <form.Field name="imageKeys">
        {(field) => (
          <PhotoField queue={queue} hint={t('repairs.form.photoHint')} {...bind(field)} />
        )}
      </form.Field>
      <form.Field name="categoryId">
        {(field) => <CategoryField kind="repair" {...bind(field)} />}
      </form.Field>
      <form.Field name="brand">
        {(field) => (
          <TextField
            autoCorrect={false}
            label={t('repairs.form.brand')}
            next={model}
            {...bind(field)}
          />
        )}
      </form.Field>
      <form.Field name="model">
        {(field) => (
          <TextField
            ref={model}
            autoCorrect={false}
            label={t('repairs.form.model')}
            next={issue}
            {...bind(field)}
          />
        )}
      </form.Field>
      <form.Field name="issue">
        {(field) => (
          <TextField ref={issue} kind="multiline" label={t('repairs.issue')} {...bind(field)} />
        )}
      </form.Field>
      <form.Field name="serviceType">
        {(field) => (
          <>
            <ExplainedChoice
              label={t('repairs.serviceType')}
              options={serviceOptions}
              {...bind(field)}
              onChange={(service) => {
                field.handleChange(service);
                // A day that is out of sight must not hold the request back.
                form.setFieldValue('preferredDate', (day) =>
                  service === 'pickup' ? (day ?? tomorrow()) : null,
                );
              }}
            />
            {field.state.value === 'pickup' && <PickupFields form={form} />}
          </>
        )}
      </form.Field>
      <form.Field name="storeId">
        {(field) => <StoreField service="repairs" {...bind(field)} />}
      </form.Field>
    </DraftScreen>
  );
}
