import { createCommunityApi, createContentApi } from '@leeward/core';
import { createId } from '@leeward/mobile/src/services/createId';
import { readDeviceInfo } from '@leeward/mobile/src/services/deviceInfo';
import type { Services } from '@leeward/mobile/src/services/types';

import { createInMemoryHaptics } from '../stand-ins/haptics';
import { createInMemoryScreen } from '../stand-ins/screen';

import { browserAudio } from './audio';
import { browserAuthentication } from './authentication';
import { browserDatePicker } from './datePicker';
import { createBrowserDocuments } from './documents';
import { createBrowserFiles } from './files';
import { browserLifecycle } from './lifecycle';
import { browserNetwork } from './network';
import { createBrowserSharing } from './sharing';
import { createBrowserSpeech } from './speech';
import { browserStorage, browserTokenStorage } from './storage';

function openUrl(url: string): Promise<boolean> {
  window.open(url, '_blank', 'noopener');
  return Promise.resolve(true);
}

export function createBrowserServices(apiUrl: string): Services {
  const files = createBrowserFiles();

  return {
    audio: browserAudio,
    authentication: browserAuthentication,
    communityApi: createCommunityApi(apiUrl),
    contentApi: createContentApi(apiUrl),
    createId,
    datePicker: browserDatePicker,
    deviceInfo: readDeviceInfo(),
    documents: createBrowserDocuments(files),
    files,
    haptics: createInMemoryHaptics(),
    lifecycle: browserLifecycle,
    links: { openUrl },
    mail: { composeMail: () => Promise.resolve('unavailable') },
    network: browserNetwork,
    screen: createInMemoryScreen(),
    sharing: createBrowserSharing(files),
    speech: createBrowserSpeech(),
    storage: browserStorage,
    tokenStorage: browserTokenStorage,
  };
}
