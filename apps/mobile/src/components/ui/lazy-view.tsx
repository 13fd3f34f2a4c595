import { ApiError } from '@landslide/sync';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { useOffline } from '@/hooks/use-offline';
import { ErrorView, LoadingView } from './states';

const UNREACHABLE = new ApiError({ kind: 'unreachable' });

/**
 * A component whose code is fetched when it is first shown. Unlike `React.lazy`, a failed fetch is tried
 * again, by hand or when the link returns. A `placeholder` stands in both while loading and after a failure.
 */
export function lazyView<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  placeholder?: ReactNode,
) {
  const cache: { view?: ComponentType<Props> } = {};
  const fetchView = async () => (cache.view = await load());

  return function LazyView(props: Props) {
    const [Loaded, setLoaded] = useState(() => cache.view);
    const [failed, setFailed] = useState(false);
    const [attempt, setAttempt] = useState(0);
    const offline = useOffline();

    useEffect(() => {
      if (Loaded) return;
      fetchView().then(
        (view) => setLoaded(() => view),
        () => setFailed(true),
      );
    }, [Loaded, attempt, offline]);

    if (Loaded) return <Loaded {...props} />;
    if (placeholder !== undefined) return placeholder;
    return (
      <View className="w-full max-w-readable flex-1 justify-center self-center p-4">
        {failed ? (
          <ErrorView error={UNREACHABLE} onRetry={() => setAttempt(attempt + 1)} />
        ) : (
          <LoadingView rows={2} />
        )}
      </View>
    );
  };
}
