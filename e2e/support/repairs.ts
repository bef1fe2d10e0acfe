import type { NewRepair, Repair } from '@marketplace/contract/repairs';
import { uploadPhoto, type Owner, type Person } from './people';

export async function requestRepair(
  requester: Person,
  { store }: Owner,
  details: Partial<NewRepair> = {},
): Promise<Repair> {
  const categories = await requester.api.listCategories({ query: { kind: 'repair' } });
  return requester.api.requestRepair({
    body: {
      storeId: store.id,
      categoryId: categories.items[0]!.id,
      imageKeys: [await uploadPhoto(requester)],
      brand: 'Fairphone',
      model: '5',
      issue: 'The screen stays black.',
      serviceType: 'visit_shop',
      ...details,
    },
  });
}
