import { createStore, type StoreApi } from 'zustand/vanilla';

interface SnackbarOptions {
  text: string;
  action?: { label: string; onPress: () => void };
  /** Called once when the snackbar times out or is replaced, and also after its action. */
  onDismiss?: () => void;
}

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isCelebration?: boolean;
}

export interface FeedbackActions {
  showSnackbar: (options: SnackbarOptions) => void;
  dismissSnackbar: () => void;
  /** Opens a dialog and resolves to whether the user confirmed. */
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
  answerConfirmation: (isConfirmed: boolean) => void;
}

interface FeedbackState extends FeedbackActions {
  snackbar: (SnackbarOptions & { id: number }) | null;
  confirmation: (ConfirmationOptions & { resolve: (isConfirmed: boolean) => void }) | null;
}

export type FeedbackStore = StoreApi<FeedbackState>;

export function createFeedbackStore(): FeedbackStore {
  let nextSnackbarId = 0;

  return createStore<FeedbackState>()((set, get) => ({
    snackbar: null,
    confirmation: null,
    showSnackbar(options) {
      get().dismissSnackbar();
      set({ snackbar: { ...options, id: nextSnackbarId++ } });
    },
    dismissSnackbar() {
      const { snackbar } = get();
      set({ snackbar: null });
      snackbar?.onDismiss?.();
    },
    requestConfirmation(options) {
      get().answerConfirmation(false);
      return new Promise((resolve) => set({ confirmation: { ...options, resolve } }));
    },
    answerConfirmation(isConfirmed) {
      get().confirmation?.resolve(isConfirmed);
      set({ confirmation: null });
    },
  }));
}
