import type { Services } from '@leeward/mobile/src/services/types';

import { createInMemoryApis, type InMemoryApis } from './api/createInMemoryApis';
import { createInMemoryAudio, type InMemoryAudio } from './audio';
import { createInMemoryAuthentication, type InMemoryAuthentication } from './authentication';
import { createInMemoryDatePicker } from './datePicker';
import { createInMemoryDocuments, type InMemoryDocuments } from './documents';
import { createInMemoryFiles, type InMemoryFiles } from './files';
import { createInMemoryHaptics, type InMemoryHaptics } from './haptics';
import { createSequentialIdGenerator } from './ids';
import { createInMemoryLifecycle, type InMemoryLifecycle } from './lifecycle';
import { createInMemoryLinks, type InMemoryLinks } from './links';
import { createInMemoryMail, type InMemoryMail } from './mail';
import { createInMemoryNetwork, type InMemoryNetwork } from './network';
import { createInMemoryScreen, type InMemoryScreen } from './screen';
import { createInMemorySharing, type InMemorySharing } from './sharing';
import { createInMemorySpeech, type InMemorySpeech } from './speech';
import { createInMemoryStorage, type InMemoryStorage } from './storage';
import { createInMemoryTokenStorage, type InMemoryTokenStorage } from './tokenStorage';

export interface InMemoryServices extends Omit<Services, keyof InMemoryApis>, InMemoryApis {
  audio: InMemoryAudio;
  authentication: InMemoryAuthentication;
  documents: InMemoryDocuments;
  files: InMemoryFiles;
  haptics: InMemoryHaptics;
  lifecycle: InMemoryLifecycle;
  links: InMemoryLinks;
  mail: InMemoryMail;
  network: InMemoryNetwork;
  screen: InMemoryScreen;
  sharing: InMemorySharing;
  speech: InMemorySpeech;
  storage: InMemoryStorage;
  tokenStorage: InMemoryTokenStorage;
}

/** `network.setOnline(false)` also fails API requests, downloads and streamed audio. */
export function createInMemoryServices(): InMemoryServices {
  const network = createInMemoryNetwork();
  const files = createInMemoryFiles(network.isOnline);

  return {
    ...createInMemoryApis(network.isOnline),
    audio: createInMemoryAudio(network.isOnline),
    authentication: createInMemoryAuthentication(),
    createId: createSequentialIdGenerator(),
    datePicker: createInMemoryDatePicker(),
    deviceInfo: { appVersion: '1.0.0', languageCodes: ['en'], regionCode: 'GB' },
    documents: createInMemoryDocuments(files),
    files,
    haptics: createInMemoryHaptics(),
    lifecycle: createInMemoryLifecycle(),
    links: createInMemoryLinks(),
    mail: createInMemoryMail(),
    network,
    screen: createInMemoryScreen(),
    sharing: createInMemorySharing(),
    speech: createInMemorySpeech(),
    storage: createInMemoryStorage(),
    tokenStorage: createInMemoryTokenStorage(),
  };
}
