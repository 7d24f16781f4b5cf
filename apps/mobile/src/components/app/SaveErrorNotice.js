import { Notice } from '../ui';

export const SAVE_ERROR_MESSAGE = 'That couldn’t be saved. Free some storage and try again.';

/** Reports the failure of a `mutation` that writes to the device. */
export function SaveErrorNotice({ mutation }) {
  if (!mutation.isError) return null;
  return <Notice isError message={SAVE_ERROR_MESSAGE} />;
}
