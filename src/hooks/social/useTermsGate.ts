import { useState } from 'react';
import { acceptTerms } from '../../contract/moderation';
import { useAccount } from '../useAccount';
import { useSocialStatus } from './useSocialStatus';

export interface TermsPrompt {
  onAccept(): void;
  onClose(): void;
}

interface TermsGate {
  /** Set while the terms must be shown. */
  termsPrompt: TermsPrompt | null;
  /** Runs `action` now if the terms are accepted, otherwise when the user accepts them. */
  runAfterTerms(action: () => void): void;
}

export function useTermsGate(): TermsGate {
  const { outbox } = useAccount();
  const { hasAcceptedTerms } = useSocialStatus();
  const [termsPrompt, setTermsPrompt] = useState<TermsPrompt | null>(null);

  function runAfterTerms(action: () => void): void {
    if (hasAcceptedTerms) {
      action();
      return;
    }
    setTermsPrompt({
      onAccept() {
        setTermsPrompt(null);
        outbox.enqueueWrite(acceptTerms, {}, 'feed.writes.terms');
        action();
      },
      onClose: () => setTermsPrompt(null),
    });
  }

  return { termsPrompt, runAfterTerms };
}
