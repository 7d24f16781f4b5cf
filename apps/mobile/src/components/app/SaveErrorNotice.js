import { Notice } from '../ui';

/** Reports the failure of a `mutation` that writes to the device. */
export function SaveErrorNotice({ mutation }) {
  if (!mutation.isError) return null;
  return <Notice isError message="That couldn’t be saved. Free some storage and try again." />;
}
