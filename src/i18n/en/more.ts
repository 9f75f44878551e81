export const more = {
  profileSubtitle: 'Permanent resident since {{date}}',
  reports: 'Reports',
  appearance: 'Appearance',
  appearances: { SYSTEM: 'System', LIGHT: 'Light', DARK: 'Dark' },
  language: 'Language',
  languages: { SYSTEM: 'System', en: 'English', fr: 'Français' },
  settingNotSaved: 'This setting couldn’t be saved and will reset when the app restarts.',
  about: 'About and disclaimer',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Your records are backed up and will be here when you sign in again.',
  signOutUnsynced_one:
    '{{count, number}} record hasn’t synced yet. It stays on this phone and will sync the next time you sign in here.',
  signOutUnsynced_other:
    '{{count, number}} records haven’t synced yet. They stay on this phone and will sync the next time you sign in here.',
  signOutUnsaved:
    'Your latest changes couldn’t be saved on this phone. If you sign out now, they may be lost.',
  signOutFailed: 'Couldn’t sign out. Please try again.',
  deleteAccount: 'Delete account',
};

export const about = {
  title: 'About',
  version: 'Version {{version}}',
  disclaimerTitle: 'Independent and unofficial',
  disclaimer:
    'This app is not connected with the Government of Canada. It gives estimates only, not legal or immigration advice. It counts days and nothing else: taxes, language and other conditions also apply. Check your results with official sources before you apply.',
  privacyTitle: 'Your data',
  privacy:
    'Your location is read once, when you tap at the border, and never in the background. Your records are kept on this phone and in your account, and are encrypted in transit. You can delete them at any time from More. There are no ads and no subscriptions.',
  sourcesTitle: 'Official sources',
  whoCanApply: 'Who can apply for citizenship',
  calculator: 'IRCC’s physical presence calculator',
  calculatorUrl: 'https://eservices.cic.gc.ca/rescalc/resCalcStartNew.do?lang=en',
};
