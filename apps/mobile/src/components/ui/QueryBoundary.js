import { useQuarantineRecord } from '../../hooks/app/useQuarantineRecord';
import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { ErrorText } from './TextField';

function UnreadableRecordState({ recordKey, onRetry }) {
  const quarantineRecord = useQuarantineRecord();
  return (
    <ErrorState
      title="Some saved data can’t be read"
      message="Upcurl can set the damaged part aside, without erasing it, and carry on with the rest."
      onRetry={onRetry}
    >
      <Button
        label="Set aside and continue"
        variant="secondary"
        isLoading={quarantineRecord.isPending}
        onPress={() => quarantineRecord.mutate(recordKey)}
      />
      {quarantineRecord.isError && (
        <ErrorText>That didn’t work. Free some storage and try again.</ErrorText>
      )}
    </ErrorState>
  );
}

/** Shows the loading or error state of `queries`, then calls `children` with each query's data. */
export function QueryBoundary({ queries, errorMessage, loading = <LoadingState />, children }) {
  const unresolvedQueries = queries.filter(({ data }) => data === undefined);
  if (unresolvedQueries.length === 0) return children(...queries.map(({ data }) => data));

  const error = unresolvedQueries.find(({ isError }) => isError)?.error;
  if (!error) return loading;

  const handleRetry = () => unresolvedQueries.forEach((query) => query.refetch());
  return error.recordKey ? (
    <UnreadableRecordState recordKey={error.recordKey} onRetry={handleRetry} />
  ) : (
    <ErrorState message={errorMessage} onRetry={handleRetry} />
  );
}
