import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Screen } from '../components/ui/Screen';
import { LoadFailed } from '../components/ui/States';
import { useLocale } from '../lib/i18n';
import { useOnline } from '../lib/online';

const loaders: (() => Promise<unknown>)[] = [];

/** A screen whose code the web app fetches apart from the first: `lazyScreen(() => import('./X'))`. */
export function lazyScreen<Props extends object = object>(
  importScreen: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  let loaded: { default: ComponentType<Props> } | undefined;
  const load = async (): Promise<typeof loaded> => (loaded ??= await importScreen());
  loaders.push(load);

  // React.lazy would remember a failure for good, and hold a ready screen back for its fallback.
  return function LazyScreen(props: Props): ReactNode {
    const { t } = useLocale();
    const isOnline = useOnline();
    const [module, setModule] = useState(loaded);
    const [failed, setFailed] = useState(false);

    useEffect(() => {
      if (!module && (!failed || isOnline)) load().then(setModule, () => setFailed(true));
    }, [module, failed, isOnline]);

    if (module) return <module.default {...props} />;
    return (
      <Screen>
        {failed && <LoadFailed message={t('app.noAnswer')} onRetry={() => setFailed(false)} />}
      </Screen>
    );
  };
}

/** A browser opens six connections, and the others stay free for what the person asks for. */
const loadsAtOnce = 3;

/** Fetches every screen's code, so that each opens at once and offline. */
export async function preloadScreens(): Promise<void> {
  const waiting = loaders.values();
  async function loadNext(): Promise<void> {
    for (const load of waiting) await load().catch(() => undefined);
  }
  await Promise.all(Array.from({ length: loadsAtOnce }, loadNext));
}
