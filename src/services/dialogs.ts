export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface Dialogs {
  /** Shows the platform's alert and resolves to whether the user confirmed. */
  showConfirmation(confirmation: Confirmation): Promise<boolean>;
}
