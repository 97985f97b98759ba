import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog, type DialogContent } from './ConfirmDialog';

export interface ConfirmOptions extends DialogContent {
  /** The confirm button spins, and the dialog cannot be dismissed, until this settles. */
  onConfirm?: () => unknown;
}

interface Dialog {
  /** Resolves to whether the user confirmed. Rejects with the error of `onConfirm`. */
  confirm: (options: ConfirmOptions) => Promise<boolean>;
}

interface DialogRequest {
  options: ConfirmOptions;
  status: 'open' | 'busy' | 'closed';
  resolve: (isConfirmed: boolean) => void;
  reject: (error: unknown) => void;
}

const DialogContext = createContext<Dialog | null>(null);

export function useDialog(): Dialog {
  const dialog = use(DialogContext);
  if (!dialog) throw new Error('useDialog was called outside UiProvider');
  return dialog;
}

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  // A closed request stays in state, so that its text remains during the fade-out.
  const [request, setRequest] = useState<DialogRequest | null>(null);
  const unansweredRequestRef = useRef<DialogRequest | null>(null);

  const dialog = useMemo<Dialog>(
    () => ({
      confirm: (options) =>
        new Promise((resolve, reject) => {
          Keyboard.dismiss();
          unansweredRequestRef.current?.resolve(false);
          unansweredRequestRef.current = { options, status: 'open', resolve, reject };
          setRequest(unansweredRequestRef.current);
        }),
    }),
    [],
  );

  async function answerRequest(isConfirmed: boolean): Promise<void> {
    const answered = unansweredRequestRef.current;
    if (!answered) return;
    unansweredRequestRef.current = null;
    try {
      if (isConfirmed && answered.options.onConfirm) {
        setRequest({ ...answered, status: 'busy' });
        await answered.options.onConfirm();
      }
      answered.resolve(isConfirmed);
    } catch (error) {
      answered.reject(error);
    }
    // `onConfirm` may have opened another dialog, which must stay open.
    if (!unansweredRequestRef.current) setRequest({ ...answered, status: 'closed' });
  }

  return (
    <DialogContext value={dialog}>
      {children}
      {request && (
        <ConfirmDialog
          content={request.options}
          isVisible={request.status !== 'closed'}
          isBusy={request.status === 'busy'}
          onConfirm={() => void answerRequest(true)}
          onCancel={() => void answerRequest(false)}
        />
      )}
    </DialogContext>
  );
}
