import { Alert } from 'react-native';
import type { Dialogs } from '../services/dialogs';

export const dialogs: Dialogs = {
  showConfirmation: confirmation =>
    new Promise(resolve => {
      Alert.alert(
        confirmation.title,
        confirmation.message,
        [
          {
            text: confirmation.cancelLabel,
            style: 'cancel',
            onPress: () => resolve(false),
          },
          {
            text: confirmation.confirmLabel,
            style: confirmation.isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
