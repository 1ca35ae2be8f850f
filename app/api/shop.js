import { useQuery } from '@tanstack/react-query';
import { api } from './client.js';

/** `data` is `{ contact, seller, delivery, faqItems, policies }`. */
export function useShopQuery() {
  return useQuery({ queryKey: ['shop'], queryFn: () => api.get('/shop'), meta: { isPersisted: true } });
}
