import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../services/queryKeys';
import { useServices } from './useServices';

export function useProducts() {
  const { api } = useServices();
  return useQuery({ queryKey: queryKeys.products, queryFn: api.listProducts });
}
