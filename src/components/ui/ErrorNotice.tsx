import { useDescribeError } from '../../hooks/useDescribeError';
import { Notice } from './Notice';

/** Shows the failure of an action beside its button. Renders nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }) {
  const describeError = useDescribeError();
  return error ? <Notice tone="danger" message={describeError(error)} /> : null;
}
