import { useEffect, useEffectEvent, useRef } from 'react';

/** Focuses the dialog's first, harmless button, lets Escape dismiss it, and gives the focus back. */
export function useDialogKeys(onDismiss: () => void) {
  const box = useRef<HTMLElement>(null);
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const opener = document.activeElement;
    box.current?.querySelector('button')?.focus();
    const onKeyDown = ({ key }: KeyboardEvent) => key === 'Escape' && dismiss();
    document.addEventListener('keydown', onKeyDown, true);
    return () => {
      document.removeEventListener('keydown', onKeyDown, true);
      if (opener instanceof HTMLElement) {
        opener.focus();
      }
    };
  }, []);
  return box;
}
