import { getErrorMessage } from '../../domain/community/errorMessages';
import { Notice } from '../ui';

export const MutationError = ({ mutation }) =>
  mutation.isError ? <Notice isError message={getErrorMessage(mutation.error)} /> : null;
