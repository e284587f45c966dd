export const sync = {
  offline: 'You’re offline. Showing what’s on this phone.',
  offlineWithChanges_one: 'You’re offline. 1 change will sync later.',
  offlineWithChanges_other: 'You’re offline. {{count}} changes will sync later.',
  refused_one: '1 change couldn’t be saved',
  refused_other: '{{count}} changes couldn’t be saved',
  refusedTitle: 'Not saved',
  storageFailed: 'We couldn’t save to this phone. Free up some space.',
  undoTooLate: 'That can no longer be undone.',
};
