import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Escapes the column that holds the app in a wide browser. A phone's screen is whole already, and there a
 * modal would block iOS's swipe back.
 */
export function WholeWindow({ label, onClose, children }: Props) {
  if (Platform.OS !== 'web') return children;
  return (
    <Modal aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
