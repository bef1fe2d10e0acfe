import { pickupDateProblem, type NewRepair } from '@marketplace/contract/repairs';
import { invalid } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import { repairs } from '../../db/schema/repairs';
import { copyOfAddress } from '../accounts/addresses';
import { prepareSubmission } from '../submissions/submissions';
import { repairEngine } from './engine';
import { dayIn } from './localDay';

type Pickup = Pick<
  typeof repairs.$inferSelect,
  'pickupAddressId' | 'pickupAddress' | 'preferredDate'
>;

async function pickupOf(
  tx: Transaction,
  requesterId: string,
  { serviceType, pickupAddressId, preferredDate }: NewRepair,
): Promise<Pickup> {
  if (serviceType !== 'pickup' || !pickupAddressId || !preferredDate) {
    return { pickupAddressId: null, pickupAddress: null, preferredDate: null };
  }
  const pickupAddress = await copyOfAddress(tx, requesterId, pickupAddressId, 'pickupAddressId');
  const problem = pickupDateProblem(preferredDate, dayIn(pickupAddress.country, new Date()));
  if (problem) throw invalid('preferredDate', problem);
  return { pickupAddressId, pickupAddress, preferredDate };
}

/** Returns the new repair's id. */
export async function requestRepair(
  tx: Transaction,
  requesterId: string,
  request: NewRepair,
): Promise<string> {
  const pickup = await pickupOf(tx, requesterId, request);
  const { id, photos } = await prepareSubmission(tx, 'repair', requesterId, request);
  await tx.db.insert(repairs).values({ ...request, ...pickup, id, requesterId, photos });
  await repairEngine.open(tx, id, 'submit', { userId: requesterId }, {});
  return id;
}
