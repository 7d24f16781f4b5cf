import { ErrorBoundary } from 'react-error-boundary';

import { logger } from '../../utils/logger';
import { Button, ErrorState, Screen } from '../ui';

const logRenderError = (error) => logger.error('Render failed', error);

export function AppErrorBoundary({ onBack, children }) {
  const renderFallback = ({ resetErrorBoundary }) => (
    <Screen>
      <ErrorState
        message="This screen couldn’t be shown. Your workouts are safe."
        onRetry={resetErrorBoundary}
      >
        {onBack && <Button label="Go back" variant="plain" onPress={() => onBack()} />}
      </ErrorState>
    </Screen>
  );
  return (
    <ErrorBoundary fallbackRender={renderFallback} onError={logRenderError}>
      {children}
    </ErrorBoundary>
  );
}
