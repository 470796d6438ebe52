import { useAppStores } from '@/src/stores/app-stores';
import type { FeedbackActions } from '@/src/stores/feedback-store';

/** The actions never change, so the caller does not subscribe to the store. */
export function useFeedback(): FeedbackActions {
  return useAppStores().feedback.getState();
}
