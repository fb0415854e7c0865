import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native';

interface AppModalProps extends PropsWithChildren {
  /** Called for Android Back. */
  onRequestClose: () => void;
}

/** A transparent, edge-to-edge modal that is visible while it is mounted. */
export function AppModal(modalProps: AppModalProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      {...modalProps}
    />
  );
}
