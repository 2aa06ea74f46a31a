export const settings = {
  title: 'Settings',
  groups: {
    general: 'General',
    voice: 'Voice',
    safety: 'Safety',
    data: 'Your data',
  },
  language: 'Language',
  languages: { system: 'Same as phone', en: 'English', de: 'Deutsch' },
  theme: 'Theme',
  themes: { system: 'Same as phone', light: 'Light', dark: 'Dark' },
  voice: {
    title: 'Spoken guidance',
    hint: 'In talk-downs and exercises',
    test: 'Test the voice',
    stopTest: 'Stop the test',
    sample: 'I’m here with you. Let’s take one slow breath together.',
    missing:
      'Your phone has no English voice, so you’ll see text only. You can add one under speech or accessibility in your phone’s settings.',
    failed: 'The voice didn’t play. Check in your phone’s speech settings that English is downloaded.',
  },
  country: 'Country for crisis lines',
  noContact: 'Not set',
  safetyNote: 'Safety note',
  appLock: {
    title: 'App lock',
    hint: 'Help now always stays open',
    passcodeRequired: 'The app lock needs a passcode on your phone. Set one in your phone’s settings.',
  },
  backupHint: 'For a new phone, or just in case',
  account: 'Community account',
  accountHint: 'Sign in, sign out or delete it',
  deleteData: {
    title: 'Delete local data',
    hint: 'Everything on this phone',
    question: 'Delete all local data?',
    message:
      'Your diary, points, progress, settings and downloads are removed from this phone for good, and you are signed out. Your community account and posts stay.',
    backUpFirst: 'Make a backup first',
    confirm: 'Delete everything',
    done: 'Local data deleted',
    failed: 'Not everything could be deleted. Please try again.',
  },
  version: 'Version {{version}}',
  privacy: {
    title: 'Privacy',
    hint: 'What is kept where',
    headline: 'Your diary is\nyours alone',
    summary: 'No ads. No tracking.',
    topics: {
      device: {
        title: 'On your phone',
        body: 'Your diary, exercises, points, settings and trusted contact are kept on this phone only. They are never sent to our server, and are left out of your phone’s own backup.',
      },
      sharing: {
        title: 'When you share',
        body: 'An export, a summary or a backup is made only when you ask, and goes only where you send it. These files are not encrypted.',
      },
      community: {
        title: 'In the community',
        body: 'If you sign in, our server keeps your e-mail address, display name, posts and reports. Other members see your display name and posts, never your address.',
      },
      content: {
        title: 'Updates and feedback',
        body: 'The app asks our server for new content and audio in your language, which shows it your IP address. Feedback on a chapter is sent without your name or account.',
      },
      lock: {
        title: 'With the app lock',
        body: 'Your phone checks your face, fingerprint or passcode; Leeward never sees them. Help now stays open, including your favourite measures and trusted contact.',
      },
      deletion: {
        title: 'Deleting',
        body: '“Delete local data” removes everything Leeward keeps on this phone. Deleting your community account removes it and your posts from the server.',
      },
    },
  },
};
