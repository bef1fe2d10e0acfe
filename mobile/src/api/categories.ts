import { categoryRoutes, type Category, type CategoryKind } from '@marketplace/contract/categories';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { call } from './client';

export function useCategories(kind: CategoryKind): UseQueryResult<Category[]> {
  return useQuery({
    queryKey: ['categories', kind],
    queryFn: async ({ signal }) =>
      (await call(categoryRoutes.listCategories, { query: { kind }, signal })).items,
    staleTime: 60 * 60 * 1000,
  });
}
