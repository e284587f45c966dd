import { v4 as createUuid } from 'uuid';
import type { IncomingShare, ShareReceiver } from '../../../src/services/files';
import { useDeviceStore } from '../deviceStore';
import { storeImage } from './storeImage';

function enqueueShare(share: IncomingShare): void {
  useDeviceStore.setState(state => ({ pendingShares: [...state.pendingShares, share] }));
}

export function shareText(text: string): void {
  enqueueShare({ id: createUuid(), kind: 'text', text });
}

export async function shareImage(image: File): Promise<void> {
  const id = createUuid();
  try {
    enqueueShare({ id, kind: 'image', file: await storeImage(image) });
  } catch {
    enqueueShare({ id, kind: 'unreadable' });
  }
}

export const shareReceiver: ShareReceiver = {
  async listPendingShares() {
    return useDeviceStore.getState().pendingShares;
  },
  async acknowledgeShare(id) {
    useDeviceStore.setState(state => ({
      pendingShares: state.pendingShares.filter(share => share.id !== id),
    }));
  },
  subscribe(listener) {
    return useDeviceStore.subscribe((state, previousState) => {
      if (state.pendingShares.length > previousState.pendingShares.length) listener();
    });
  },
};
