export const storage = {
  writeFailed: 'Couldn’t save to this phone. Free up some space and try again.',
  writeFailedTitle: 'Not saved on this phone',
  writeFailedMessage:
    'Your latest changes could be lost if the app closes. Free up some space, then retry.',
  readFailedTitle: 'Couldn’t open your records',
  readFailedMessage: {
    READ_FAILED:
      'Nothing was changed or erased. Try again, and if that doesn’t help, restart your phone and update the app.',
    RETRY_FAILED:
      'They still can’t be opened. If restarting your phone doesn’t help, you can download them again from your account.',
    RECOVERY_FAILED:
      'This phone’s storage isn’t responding. Your synced records are safe in your account. Free up some space, restart your phone and try again.',
    NEWER_FORMAT:
      'They were saved by a newer version of the app. Update the app to open them. Nothing was changed or erased.',
  },
  recovery: {
    action: 'Download my records again',
    confirmTitle: 'Replace the records on this phone?',
    confirmMessage:
      'Changes that haven’t synced will be lost, so check your latest trips afterwards. PDFs on this phone are kept. You’ll need a connection.',
    confirm: 'Replace',
  },
};

export const sync = {
  status: { SYNCED: 'Synced', SYNCING: 'Syncing', OFFLINE: 'Offline', FAILED: 'Not synced' },
  offlineWithCount: 'Offline · {{count, number}} to sync',
  explanation: {
    SYNCED: 'Everything is backed up to your account.',
    SYNCING: 'Your latest changes are being backed up.',
    OFFLINE: 'You can keep recording. Everything syncs when you’re back online.',
    FAILED: 'Your records are on this phone, but couldn’t be backed up yet. The app keeps trying.',
  },
  firstPull: {
    LOADING: { title: 'Loading your records', message: 'This happens once on each phone.' },
    OFFLINE: {
      title: 'You’re offline',
      message: 'Connect once to load your records. After that, the app works without signal.',
    },
    FAILED: {
      title: 'Couldn’t load your records',
      message: 'The server didn’t answer. Your records are safe, and the app keeps trying.',
    },
  },
};
