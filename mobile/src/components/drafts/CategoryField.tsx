import type { CategoryKind } from '@marketplace/contract/categories';
import type { ReactNode } from 'react';
import { useCategories } from '../../api/categories';
import { useLocale } from '../../lib/i18n';
import { ChipGroup } from '../ui/Chips';
import { FieldFrame } from '../ui/FieldFrame';
import { Bone, Skeleton } from '../ui/Skeleton';
import { Awaiting } from '../ui/States';

interface Props {
  kind: CategoryKind;
  value: string;
  onChange: (categoryId: string) => void;
  error: string | undefined;
}

export function CategoryField({ kind, error, ...choice }: Props): ReactNode {
  const { t, language } = useLocale();
  const categories = useCategories(kind);
  const label = t('drafts.category');
  const options = categories.data?.map(({ id, names }) => ({ value: id, label: names[language] }));
  return (
    <FieldFrame label={label} error={error}>
      {options ? (
        <ChipGroup label={label} options={options} {...choice} />
      ) : (
        <Awaiting
          query={categories}
          skeleton={
            <Skeleton>
              <Bone height={148} />
            </Skeleton>
          }
        />
      )}
    </FieldFrame>
  );
}
