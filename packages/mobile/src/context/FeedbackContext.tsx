// Contexts for toasts and confirmation dialogs, which <FeedbackHost> renders.

import { useMemo, useState, type ReactNode } from 'react';
import { createRequiredContext } from './createRequiredContext';
import { describeError } from '../helpers/errors/describeError';

export interface ToastMessage {
  text: string;
  /** A second line under `text`. */
  detail?: string;
  isError: boolean;
}

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Confirmation extends ConfirmationOptions {
  respond: (isConfirmed: boolean) => void;
}

interface FeedbackActions {
  showToast: (text: string) => void;
  showWarning: (text: string, detail?: string) => void;
  showError: (error: unknown) => void;
  hideToast: () => void;
  askConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
}

interface FeedbackState {
  toast: ToastMessage | null;
  confirmation: Confirmation | null;
}

// Separate contexts, so that a toast does not re-render the callers of useFeedback.
const [FeedbackActionsContext, useFeedback] =
  createRequiredContext<FeedbackActions>('FeedbackActionsContext');
const [FeedbackStateContext, useFeedbackState] =
  createRequiredContext<FeedbackState>('FeedbackStateContext');
export { useFeedback, useFeedbackState };

export function FeedbackProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  const actions = useMemo<FeedbackActions>(
    () => ({
      showToast: text => setToast({ text, isError: false }),
      showWarning: (text, detail) => setToast({ text, detail, isError: true }),
      showError: error =>
        setToast({ text: describeError(error), isError: true }),
      hideToast: () => setToast(null),
      askConfirmation: options =>
        new Promise(resolve => {
          function respond(isConfirmed: boolean) {
            setConfirmation(null);
            resolve(isConfirmed);
          }
          setConfirmation({ ...options, respond });
        }),
    }),
    []
  );

  return (
    <FeedbackActionsContext value={actions}>
      <FeedbackStateContext value={{ toast, confirmation }}>
        {children}
      </FeedbackStateContext>
    </FeedbackActionsContext>
  );
}
