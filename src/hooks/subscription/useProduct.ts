import { useEffect, useState } from 'react';

import { useAppContainer } from '@/hooks/useAppContainer';
import type { Product } from '@/services/billing/billingService';

export type ProductState = Product | 'loading' | 'unavailable';

interface ProductQuery {
  product: ProductState;
  reloadProduct(): void;
}

export function useProduct(): ProductQuery {
  const { billing } = useAppContainer().services;
  const [product, setProduct] = useState<ProductState>('loading');

  useEffect(() => {
    if (product !== 'loading') return;
    billing.getProduct().then(setProduct, () => setProduct('unavailable'));
  }, [billing, product]);

  return { product, reloadProduct: () => setProduct('loading') };
}
