import { create } from 'zustand';

type SnackbarAction = { label: string; onPress: () => void };

type SnackbarState = {
  /** Changes with each message, which restarts the timeout. */
  id: number;
  isVisible: boolean;
  message: string;
  action?: SnackbarAction;
};

export const useSnackbarStore = create<SnackbarState>(() => ({
  id: 0,
  isVisible: false,
  message: '',
}));

export function showSnackbar(message: string, action?: SnackbarAction) {
  useSnackbarStore.setState(({ id }) => ({ id: id + 1, isVisible: true, message, action }));
}

export function hideSnackbar() {
  useSnackbarStore.setState({ isVisible: false });
}
