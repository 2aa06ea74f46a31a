export const chat = {
  welcome: { title: 'A little company', body: 'Say hello, or just read along.' },
  rooms: 'Rooms',
  composer: 'Write a message',
  live: 'Connected',
  polling: 'Updating every few seconds',
  earlier: 'Earlier messages',
  you: 'You',
  messageHint: 'Opens the options for this message',
  empty: { title: 'It’s quiet here', body: 'Say hello. Others will see it when they drop by.' },
};
