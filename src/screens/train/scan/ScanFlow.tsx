import type { ReactElement } from 'react';
import type { Session } from '../../../archery/session';
import type { OpenEnd } from '../../../archery/sessionProgress';
import { usePhotoScan } from '../../../hooks/scan/usePhotoScan';
import { DEFAULT_SHAFT_MM } from '../../../scan/marks';
import { CaptureStep } from './CaptureStep';
import { OutlineStep } from './OutlineStep';
import { ReadingStep } from './ReadingStep';
import { ReviewStep } from './ReviewStep';

interface Props {
  session: Session;
  openEnd: OpenEnd;
}

export function ScanFlow({ session, openEnd }: Props): ReactElement {
  const { face, stage } = openEnd;
  const shaftMm = session.shaftMm ?? DEFAULT_SHAFT_MM;
  // Arrows that are already on the card are still in the target, so the whole end is expected.
  const scan = usePhotoScan({
    face,
    shaftMm,
    expectedCount: stage.arrowsPerEnd,
  });
  const { state } = scan;

  if (state.step === 'capture') {
    return (
      <CaptureStep
        face={face}
        failure={state.failure}
        deniedPermissions={scan.deniedPermissions}
        onCapture={scan.capturePhoto}
      />
    );
  }
  if (state.step === 'reading') return <ReadingStep uri={state.uri} />;

  const { photo, result } = state;
  if (result.fits.length === 0) {
    return (
      <OutlineStep
        face={face}
        photo={photo}
        onRead={outline => scan.readOutline(photo, outline)}
        onCancel={scan.discardPhoto}
      />
    );
  }
  return (
    <ReviewStep
      sessionId={session.id}
      openEnd={openEnd}
      shaftMm={shaftMm}
      photo={photo}
      result={result}
      onReadOutline={outline => scan.readOutline(photo, outline)}
      onDiscardPhoto={scan.discardPhoto}
    />
  );
}
