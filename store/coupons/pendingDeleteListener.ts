import { UNDO_TIMEOUT_MS } from '@/constants/couponRules';
import { commitDelete, requestDelete } from '@/store/coupons/couponActions';
import type { StartListening } from '@/store/storeTypes';

export function registerPendingDeleteListener(startListening: StartListening): void {
  startListening({
    actionCreator: requestDelete,
    effect: async ({ payload: couponId }, { condition, dispatch }) => {
      const isCancelled = await condition(
        (_, state) => !state.pendingDeleteIds.includes(couponId),
        UNDO_TIMEOUT_MS,
      );
      if (!isCancelled) dispatch(commitDelete(couponId));
    },
  });
}
