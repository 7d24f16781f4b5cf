import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ title = 'Something went wrong', message, onRetry, children }) {
  return (
    <EmptyState icon={TriangleAlert} title={title} message={message}>
      <Button label="Try again" onPress={() => onRetry()} />
      {children}
    </EmptyState>
  );
}
