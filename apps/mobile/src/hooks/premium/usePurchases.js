import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../config/queryKeys';
import { useDependencies } from '../../contexts/DependenciesContext';
import { buyProduct, listProducts, restoreEntitlement } from '../../services/billing/billing';
import { useRecordMutation } from '../app/useRecordMutation';

export const useHasBilling = () => useDependencies().billing !== null;

export function useProducts() {
  const { billing } = useDependencies();
  return useQuery({
    queryKey: queryKeys.premium.products,
    queryFn: () => listProducts(billing),
    // Prices belong to the store, so each opening of the Paywall asks again.
    staleTime: 0,
  });
}

/** A mutation that takes a product id. Its data is the purchase outcome. */
export function useBuyProduct({ onPurchasePending }) {
  const { billing } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (productId) => buyProduct(billing, productId),
    onSuccess: (outcome) => {
      if (outcome === 'pending') onPurchasePending();
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.premium.entitlement }),
  });
}

export function useRestorePurchases() {
  const { billing } = useDependencies();
  return useRecordMutation(queryKeys.premium.entitlement, () => restoreEntitlement(billing));
}
