import { Camera, Images, ScanSearch } from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Face } from '../../../archery/face';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PermissionBanner } from '../../../components/PermissionBanner';
import { Screen } from '../../../components/Screen';
import type { ScanFailure } from '../../../hooks/scan/usePhotoScan';
import { getFaceName } from '../../../i18n/archeryLabels';
import type { MediaSource } from '../../../services/mediaPicker';
import type { PermissionName } from '../../../services/permissions';

interface Props {
  face: Face;
  failure?: ScanFailure;
  deniedPermissions: PermissionName[];
  onCapture(source: MediaSource): void;
}

export function CaptureStep({
  face,
  failure,
  deniedPermissions,
  onCapture,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('scan.button')}
      subtitle={getFaceName(t, face)}
      footer={
        <>
          <Button
            variant="secondary"
            icon={Images}
            label={t('scan.choosePhoto')}
            onPress={() => onCapture('library')}
          />
          <Button
            icon={Camera}
            label={t('scan.takePhoto')}
            onPress={() => onCapture('camera')}
          />
        </>
      }
    >
      {deniedPermissions.map(name => (
        <PermissionBanner key={name} name={name} />
      ))}
      {failure && (
        <Banner tone="error" message={t(`scan.failures.${failure}`)} />
      )}
      <EmptyState
        icon={ScanSearch}
        title={t('scan.introTitle')}
        message={t('scan.introMessage')}
      />
    </Screen>
  );
}
