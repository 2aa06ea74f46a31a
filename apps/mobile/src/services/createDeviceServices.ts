import { createCommunityApi, createContentApi } from '@leeward/core';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAudioService } from './audio';
import { createAudioSession } from './audioSession';
import { createAuthenticationService } from './authentication';
import { createId } from './createId';
import { createDatePickerService } from './datePicker';
import { readDeviceInfo } from './deviceInfo';
import { createDocumentService } from './documents';
import { createFileStorage } from './files';
import { createHapticsService } from './haptics';
import { createLifecycleService } from './lifecycle';
import { createLinkService } from './links';
import { createMailService } from './mail';
import { createNetworkService } from './network';
import { createScreenService } from './screen';
import { createSharingService } from './sharing';
import { createSpeechService } from './speech';
import { createTokenStorage } from './tokenStorage';
import type { Services } from './types';

/** Returns without awaiting any native module, so that a slow or failing one cannot block Help now. */
export function createDeviceServices(apiUrl: string): Services {
  const audioSession = createAudioSession();
  const lifecycle = createLifecycleService();

  return {
    audio: createAudioService(audioSession),
    authentication: createAuthenticationService(lifecycle),
    communityApi: createCommunityApi(apiUrl),
    contentApi: createContentApi(apiUrl),
    createId,
    datePicker: createDatePickerService(),
    deviceInfo: readDeviceInfo(),
    documents: createDocumentService(),
    files: createFileStorage(),
    haptics: createHapticsService(),
    lifecycle,
    links: createLinkService(),
    mail: createMailService(),
    network: createNetworkService(),
    screen: createScreenService(),
    sharing: createSharingService(),
    speech: createSpeechService(audioSession),
    storage: AsyncStorage,
    tokenStorage: createTokenStorage(AsyncStorage),
  };
}
