import { create } from 'zustand';

interface AddSourceState {
  isOpen: boolean;
  /** Outlives the sheet, so that closing it loses nothing. */
  linkText: string;
  isLinkRejected: boolean;
}

export const useAddSourceStore = create<AddSourceState>(() => ({
  isOpen: false,
  linkText: '',
  isLinkRejected: false,
}));

export function closeAddSource(): void {
  useAddSourceStore.setState({ isOpen: false });
}

export function resetAddSource(): void {
  useAddSourceStore.setState(useAddSourceStore.getInitialState());
}
