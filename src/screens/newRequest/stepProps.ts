import type { Draft, DraftChange, Step } from '../../domain/draft';
import type { ApiError } from '../../services/errors';

export type StepProps = {
  draft: Draft;
  /** The server's refusal that led to this step. It is cleared by the next change. */
  refusal: ApiError | undefined;
  onChange: (change: DraftChange) => void;
  onContinue: () => void;
  /** Opens an earlier step, whose Continue button leads straight back to this one. */
  onEditStep: (step: Step, refusal?: ApiError) => void;
  onClose: () => void;
};
