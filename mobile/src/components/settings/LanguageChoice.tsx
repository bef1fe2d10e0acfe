import { languageNames, languages } from '@marketplace/contract/languages';
import type { ReactNode } from 'react';
import { useUpdateAccount } from '../../api/settings';
import { useLocale } from '../../lib/i18n';
import { ErrorText, Heading } from '../ui/AppText';
import { ChipGroup } from '../ui/Chips';
import { Stack } from '../ui/Stack';

const options = languages.map((value) => ({ value, label: languageNames[value] }));

export function LanguageChoice(): ReactNode {
  const { t, language } = useLocale();
  const update = useUpdateAccount();
  return (
    <Stack gap="sm">
      <Heading>{t('settings.language')}</Heading>
      <ChipGroup
        label={t('settings.language')}
        options={options}
        value={update.isPending ? update.variables.body.language : language}
        onChange={(chosen) => update.mutate({ body: { language: chosen } })}
      />
      <ErrorText>{update.error?.message}</ErrorText>
    </Stack>
  );
}
