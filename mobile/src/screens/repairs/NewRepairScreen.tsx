import type { ReactNode } from 'react';
import { useDraft } from '../../components/drafts/useDraft';
import { RepairForm } from '../../components/repairs/RepairForm';
import type { RepairValues } from '../../components/repairs/repairValues';

export default function NewRepairScreen(): ReactNode {
  const { draft, edition } = useDraft<RepairValues>('repair');
  return <RepairForm key={edition} draft={draft} />;
}
