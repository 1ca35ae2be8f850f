import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { api } from './client.js';

export function useBasketPriceQuery(basket) {
  return useQuery({
    queryKey: ['basketPrice', basket],
    queryFn: () => api.post('/basket/price', basket),
    placeholderData: keepPreviousData,
  });
}

export function usePayMutation() {
  const orderIdRef = useRef(null);
  return useMutation({
    async mutationFn({ checkout, cardId }) {
      const body = { ...checkout, replacesOrderId: orderIdRef.current };
      const order = await api.post('/orders', body, { idempotencyKey: randomUUID() });
      orderIdRef.current = order.id;
      return api.post(`/orders/${order.id}/pay`, { cardId }, { idempotencyKey: randomUUID() });
    },
  });
}
