import { isPlanRunning, refusalMessage, type ProductId, type Sale } from '@embroidery/server/contract';
import { describePlans, formatDay } from '@/features/account/account-words';
import type { Plans } from '@/features/account/standing';

export interface Availability {
  isOnSale: boolean;
  note?: string;
}

export const PENDING_NOTE = 'Bought. It will be added when you are online';

/** One plan may wait behind the one that runs. */
function planAvailability(productId: ProductId, plans: Plans): Availability {
  const { plan, queuedPlans } = plans;
  if (!plan || !isPlanRunning(plan)) return { isOnSale: true };
  const status = describePlans(plans).find(({ kind }) => kind === productId)?.status;
  const last = queuedPlans[queuedPlans.length - 1] ?? plan;
  const isTaken = last.status === 'active' && (queuedPlans.length > 0 || last.kind === productId);
  return isTaken
    ? { isOnSale: false, note: status }
    : { isOnSale: true, note: `Would start on ${formatDay(last.periodEnd)}` };
}

export function availabilityOf(productId: ProductId, plans: Plans, pendingSales: Sale[]): Availability {
  const pendingNote = pendingSales.some((sale) => sale.productId === productId) ? PENDING_NOTE : undefined;
  if (productId === 'pass7') return { isOnSale: true, note: pendingNote };
  if (productId === 'topup') {
    return isPlanRunning(plans.plan)
      ? { isOnSale: true, note: pendingNote }
      : { isOnSale: false, note: refusalMessage('needs-plan') };
  }
  return pendingNote ? { isOnSale: false, note: pendingNote } : planAvailability(productId, plans);
}
