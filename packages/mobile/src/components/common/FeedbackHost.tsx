// Renders the confirmation dialog and the toast of FeedbackContext.

import { useFeedbackState } from '../../context/FeedbackContext';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Toast } from './Toast';

export function FeedbackHost() {
  const { confirmation, toast } = useFeedbackState();

  return (
    <>
      {confirmation && (
        <Sheet
          title={confirmation.title}
          message={confirmation.message}
          onClose={() => confirmation.respond(false)}
        >
          <Button
            label={confirmation.confirmLabel}
            variant={confirmation.isDestructive ? 'destructive' : 'primary'}
            onPress={() => confirmation.respond(true)}
          />
          <Button
            label={confirmation.cancelLabel ?? 'Cancel'}
            variant="neutral"
            onPress={() => confirmation.respond(false)}
          />
        </Sheet>
      )}
      {toast && <Toast toast={toast} />}
    </>
  );
}
