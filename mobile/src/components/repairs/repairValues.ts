import { problem } from '@marketplace/contract/problems';
import { newRepair, pickupDateProblem, type ServiceType } from '@marketplace/contract/repairs';
import { calendarDay } from '../../lib/calendarDay';
import { photoTiles } from '../photos/PhotoField';

/** What the repair form holds, and its draft keeps. */
export const blankRepair = {
  imageKeys: [] as string[],
  categoryId: '',
  brand: '',
  model: '',
  issue: '',
  serviceType: '' as ServiceType | '',
  pickupAddressId: null as string | null,
  preferredDate: null as string | null,
  storeId: '',
};

export type RepairValues = typeof blankRepair;

export const repairSchema = newRepair.safeExtend({
  imageKeys: photoTiles,
  preferredDate: newRepair.shape.preferredDate.refine(
    (day) => !day || !pickupDateProblem(day, calendarDay()),
    problem('repairs.dateTooSoon'),
  ),
});
