import { useAppStores } from '@/src/stores/app-stores';
import type { FeedbackActions } from '@/src/stores/feedback-store';

export function useFeedback(): FeedbackActions {
  return useAppStores().feedback.getInitialState();
}
