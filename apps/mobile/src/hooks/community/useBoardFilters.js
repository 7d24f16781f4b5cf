import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';

import { boardFiltersSchema } from '../../domain/community/boards';

/** The filters live in the route's params, so that a notification can open a given board. */
export function useBoardFilters() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const filters = useMemo(() => boardFiltersSchema.parse(params ?? {}), [params]);
  return {
    filters,
    setFilter: (name, value) => navigation.setParams({ [name]: value ?? undefined }),
  };
}
