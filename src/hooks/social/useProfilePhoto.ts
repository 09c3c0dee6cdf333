import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { setProfilePhoto } from '../../contract/people';
import type { MediaSource, PickedMedia } from '../../services/mediaPicker';
import { useServices } from '../../services/services';
import { uploadFile } from '../../api/uploadFile';
import { useAccount } from '../useAccount';
import { useConfirmation } from '../useConfirmation';
import { useToast } from '../useToast';
import { useMediaPicking, type MediaPermission } from '../useMediaPicking';

const MAX_PHOTO_SIDE_PX = 512;

export interface ProfilePhotoFlow {
  isSaving: boolean;
  deniedPermission: MediaPermission | null;
  choosePhoto(source: MediaSource): Promise<void>;
  requestRemoval(): Promise<void>;
}

export function useProfilePhoto(): ProfilePhotoFlow {
  const { t } = useTranslation();
  const { api, queryClient } = useAccount();
  const { draftFiles } = useServices();
  const { showError } = useToast();
  const requestConfirmation = useConfirmation();
  const { deniedPermission, pickMedia } = useMediaPicking(MAX_PHOTO_SIDE_PX);

  const savePhoto = useMutation({
    async mutationFn(photo: PickedMedia | null) {
      const media =
        photo &&
        (await uploadFile(
          api,
          await draftFiles.createUploadBody(photo.uri, photo.mimeType),
        ));
      await api.call(setProfilePhoto, { body: { mediaId: media?.id ?? null } });
      await queryClient.invalidateQueries();
    },
    onError: error => showError(error),
  });

  return {
    isSaving: savePhoto.isPending,
    deniedPermission,
    async choosePhoto(source) {
      const photo = await pickMedia('photo', source);
      if (photo) {
        savePhoto.mutate(photo);
      }
    },
    async requestRemoval() {
      const isConfirmed = await requestConfirmation({
        title: t('profile.photo.removeTitle'),
        message: t('profile.photo.removeMessage'),
        confirmLabel: t('profile.photo.remove'),
      });
      if (isConfirmed) {
        savePhoto.mutate(null);
      }
    },
  };
}
