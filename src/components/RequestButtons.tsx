import type { ReactElement } from 'react';
import { Check, X } from '../icons';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface Props {
  /** Both labels are read by screen readers. */
  declineLabel: string;
  approveLabel: string;
  disabled: boolean;
  onAnswer(isApproved: boolean): void;
}

/** Answers a request to follow the user or to join a club. */
export function RequestButtons({
  declineLabel,
  approveLabel,
  disabled,
  onAnswer,
}: Props): ReactElement {
  return (
    <Row>
      <IconButton
        icon={X}
        tone="muted"
        label={declineLabel}
        disabled={disabled}
        onPress={() => onAnswer(false)}
      />
      <IconButton
        icon={Check}
        variant="filled"
        label={approveLabel}
        disabled={disabled}
        onPress={() => onAnswer(true)}
      />
    </Row>
  );
}
