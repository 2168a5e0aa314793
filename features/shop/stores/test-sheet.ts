import { create } from 'zustand';
import type { ProductId } from '@embroidery/server/contract';
import type { PurchaseResult } from '@/services/billing/billing';

interface TestSheet {
  sale: { productId: ProductId; close: (result: PurchaseResult) => void } | null;
}

export const useTestSheet = create<TestSheet>(() => ({ sale: null }));

export function openTestSheet(productId: ProductId): Promise<PurchaseResult> {
  return new Promise<PurchaseResult>((close) => useTestSheet.setState({ sale: { productId, close } })).finally(() =>
    useTestSheet.setState({ sale: null }),
  );
}
