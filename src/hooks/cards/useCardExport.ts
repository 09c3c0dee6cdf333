import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { useServices } from '../../services/services';
import { useToast } from '../useToast';

const EXPORT_SIZE_PX = { width: 1080, height: 1350 };

type Destination = 'shareSheet' | 'story';

interface CardExport {
  cardRef: RefObject<View | null>;
  /** The destination of the export in progress. */
  pendingDestination: Destination | null;
  exportCard(destination: Destination): void;
}

export function useCardExport(): CardExport {
  const navigation = useNavigation();
  const { viewCapture, files } = useServices();
  const { showError } = useToast();
  const cardRef = useRef<View>(null);

  async function sendCard(destination: Destination): Promise<void> {
    if (!cardRef.current) {
      throw new Error('cardRef is not attached to a view');
    }
    const base64 = await viewCapture.capturePng(
      cardRef.current,
      EXPORT_SIZE_PX.width,
      EXPORT_SIZE_PX.height,
    );
    if (destination === 'story') {
      navigation.navigate('Composer', {
        destination,
        image: { base64, ...EXPORT_SIZE_PX },
      });
    } else {
      await files.shareFile({
        name: 'linecutter-card.png',
        mimeType: 'image/png',
        content: base64,
        encoding: 'base64',
      });
    }
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: sendCard,
    onError: showError,
  });
  return {
    cardRef,
    pendingDestination: isPending ? variables : null,
    exportCard: mutate,
  };
}
