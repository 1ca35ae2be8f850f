import { useQuery } from '@tanstack/react-query';
import { api } from './client.js';

export function useCategoriesQuery() {
  return useQuery({
    queryKey: ['categories'],
    queryFn: () => api.get('/categories'),
    select: (list) => list.items,
  });
}

export function useProductsQuery(params) {
  return useQuery({ queryKey: ['products', params], queryFn: () => api.get('/products', { params }) });
}

export function useProductQuery(productId) {
  return useQuery({
    queryKey: ['product', productId],
    queryFn: () => api.get(`/products/${encodeURIComponent(productId)}`),
  });
}
