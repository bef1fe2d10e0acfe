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

/** Fetches every screen's code, one at a time, so that each opens at once and offline. */
export async function preloadScreens(): Promise<void> {
  for (const load of loaders) await load().catch(() => undefined);
}
