import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useIsOffline } from '../../hooks/community/useConnection';
import { EmptyState, LoadingState, QueryBoundary } from '../ui';

const LOADING_CARD_HEIGHTS = [60, 60, 60, 60];

const NotCachedState = () => (
  <EmptyState
    icon={WifiOff}
    title="Not on this phone yet"
    message="It will load as soon as you’re back online."
  />
);

/** Shows a live query's loading, offline or error state, and `children` once it has data. */
export function LiveQueryBoundary({ query, errorMessage, children }) {
  const isOffline = useIsOffline();
  return (
    <QueryBoundary
      queries={[query]}
      errorMessage={errorMessage}
      loading={isOffline ? <NotCachedState /> : <LoadingState cardHeights={LOADING_CARD_HEIGHTS} />}
    >
      {() => children}
    </QueryBoundary>
  );
}
