import { createContext, use, useEffect, useState, type ReactNode } from 'react';

const shownMs = 6000;
const ShowToast = createContext<(toast: { words: string }) => void>(() => {});

/** Confirms what was done, also when its row has left the list. */
export function useToast(): (words: string) => void {
  const show = use(ShowToast);
  return (words) => show({ words });
}

export function Toasts({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<{ words: string }>();
  useEffect(() => {
    const timer = setTimeout(() => setToast(undefined), shownMs);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ShowToast value={setToast}>
      {children}
      <div aria-live="polite">{toast && <p className="toast">{toast.words}</p>}</div>
    </ShowToast>
  );
}
