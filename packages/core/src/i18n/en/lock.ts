export const lock = {
  lockedTitle: 'Leeward is locked',
  lockedBody: 'Your diary stays private. Help now works without unlocking.',
  unreadableBody: 'Your settings couldn’t be read, so Leeward is locked to be safe.',
  unlock: 'Unlock',
  failed: 'Your phone couldn’t confirm it’s you. Try again.',
  prompts: {
    unlock: 'Unlock Leeward',
    enable: 'Turn on the app lock',
    disable: 'Turn off the app lock',
  },
  passcodeRemoved: 'Unlocked, because your phone has no passcode any more.',
};
