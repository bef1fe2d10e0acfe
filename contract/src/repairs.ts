import { z } from 'zod';
import { addressSnapshot } from './addresses';
import { cents, chosenId, cursor, id, idParams, note, page, timestamp, typedText } from './fields';
import { moveRoute, timeline } from './flow';
import { descriptionLength, titleLength, type Range } from './limits';
import { imageKeys, photo } from './media';
import { problem } from './problems';
import { repairMoves, repairParties, repairRoles, repairStatuses } from './repairFlow';
import { defineRoutes } from './route';
import { storeSummary } from './stores';
import { text, type Text } from './texts';

export const serviceTypes = ['visit_shop', 'pickup'] as const;
export type ServiceType = (typeof serviceTypes)[number];

export const deviceNameLength: Range = { min: 1, max: titleLength.max };
export const issueLength: Range = { min: titleLength.min, max: descriptionLength.max };
export const etaDaysRange: Range = { min: 1, max: 365 };

/** Checked even while other fields are wrong, so that a form shows all of its problems at once. */
function neededForPickup(
  field: 'pickupAddressId' | 'preferredDate',
  error: string,
): [check: (form: Record<string, unknown>) => boolean, z.core.$ZodCustomParams] {
  return [
    (form) => form.serviceType !== 'pickup' || Boolean(form[field]),
    { path: [field], error, when: ({ value }) => typeof value === 'object' && value !== null },
  ];
}

const noAddress = problem('addresses.required');
const noDate = problem('repairs.dateRequired');

export const newRepair = z
  .object({
    imageKeys,
    categoryId: chosenId('fields.category'),
    brand: typedText(deviceNameLength),
    model: typedText(deviceNameLength),
    issue: typedText(issueLength),
    serviceType: z.enum(serviceTypes, problem('repairs.chooseService')),
    pickupAddressId: z.uuid(noAddress).nullish(),
    preferredDate: z.iso
      .date(noDate)
      .nullish()
      .describe('A calendar day, tomorrow at the earliest'),
    storeId: chosenId('stores.choose'),
  })
  .refine(...neededForPickup('pickupAddressId', noAddress))
  .refine(...neededForPickup('preferredDate', noDate));
export type NewRepair = z.infer<typeof newRepair>;

/** Both are calendar days as `YYYY-MM-DD`, never moments, so no time zone can shift them. */
export function pickupDateProblem(preferredDate: string, today: string): Text | undefined {
  return preferredDate > today ? undefined : text('repairs.dateTooSoon');
}

export const repairQuote = z.object({
  quoteCents: cents(),
  quoteEtaDays: z
    .int(problem('repairs.etaRange', { ...etaDaysRange }))
    .min(etaDaysRange.min)
    .max(etaDaysRange.max),
  note,
});

export function deviceName({ brand, model }: { brand: string; model: string }): string {
  return `${brand} ${model}`;
}

/** A repair as lists show it. */
export const repairSummary = z
  .object({
    id,
    role: z.enum(repairParties).describe("The caller's side"),
    requesterId: id,
    requesterName: z.string(),
    storeId: id,
    store: storeSummary,
    categoryId: id,
    brand: z.string(),
    model: z.string(),
    issue: z.string(),
    imageKeys: z.array(id),
    cover: photo.nullable(),
    serviceType: z.enum(serviceTypes),
    pickupAddressId: id.nullable(),
    preferredDate: z.string().meta({ format: 'date' }).nullable(),
    quoteCents: z.number().nullable(),
    quoteEtaDays: z.number().nullable(),
    status: z.enum(repairStatuses),
    createdAt: timestamp,
    updatedAt: timestamp,
  })
  .meta({ id: 'RepairSummary' });
export type RepairSummary = z.infer<typeof repairSummary>;

export const repair = z
  .object({
    ...repairSummary.shape,
    photos: z.array(photo),
    pickupAddress: addressSnapshot.nullable().describe('As it was when the request was sent'),
    storeNote: z.string().nullable(),
    storeStreetAddress: z.string().nullable().describe('Given for a visit to the shop'),
    timeline: timeline(repairMoves, repairRoles),
  })
  .meta({ id: 'Repair' });
export type Repair = z.infer<typeof repair>;

const move = { ...moveRoute, response: repair };

export const repairRoutes = defineRoutes({
  requestRepair: {
    method: 'POST',
    path: '/repairs',
    summary: 'Ask one store to repair a device',
    access: 'user',
    body: newRepair,
    response: repair,
    creates: true,
    idempotent: true,
  },
  listRepairs: {
    method: 'GET',
    path: '/repairs',
    summary: 'Repairs requested or received, last changed first',
    access: 'user',
    query: z.object({
      role: z.enum(repairParties).default('requester'),
      status: z.enum(repairStatuses).optional(),
      cursor,
    }),
    response: page(repairSummary),
  },
  readRepair: {
    method: 'GET',
    path: '/repairs/:id',
    summary: "A repair, for its requester and its store's owner",
    access: 'user',
    params: idParams,
    response: repair,
  },
  quoteRepair: {
    ...move,
    path: '/repairs/:id/quote',
    summary: 'Name a price and the days it will take, once',
    body: repairQuote,
  },
  acceptRepair: { ...move, path: '/repairs/:id/accept', summary: 'Accept the quote' },
  declineRepair: { ...move, path: '/repairs/:id/decline', summary: 'Decline the request or quote' },
  cancelRepair: { ...move, path: '/repairs/:id/cancel', summary: 'Cancel before the work starts' },
  startRepair: { ...move, path: '/repairs/:id/start', summary: 'Start the work' },
  readyRepair: { ...move, path: '/repairs/:id/ready', summary: 'Report that the device is ready' },
  completeRepair: {
    ...move,
    path: '/repairs/:id/complete',
    summary: 'Record that the device is back with its owner',
  },
});
