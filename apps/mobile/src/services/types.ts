import type {
  CommunityApi,
  ContentApi,
  FileLocation,
  FileStorage,
  IsoDate,
  KeyValueStorage,
  Locale,
  TokenStorage,
} from '@leeward/core';
import type { ComponentType } from 'react';

/** `failed` covers a missing voice, an engine error and a callback that never fires. */
export type SpeechOutcome = 'finished' | 'cancelled' | 'failed';

export interface SpeechService {
  hasVoice: (locale: Locale) => Promise<boolean>;
  /** Cancels the current utterance first. Always resolves. */
  speak: (text: string, locale: Locale) => Promise<SpeechOutcome>;
  stop: () => void;
}

/** A URI, or the module id of a file that is bundled with the app. */
export type MediaSource = string | number;

export interface PlaybackStatus {
  /** `failed` covers load errors, load timeouts and stalls, and lasts until the next `load`. */
  state: 'loading' | 'playing' | 'paused' | 'finished' | 'failed';
  positionS: number;
}

export interface AudioPlayerOptions {
  onStatus: (status: PlaybackStatus) => void;
  /** When set, playback continues in the background with lock-screen controls under this title. */
  lockScreenTitle?: string;
}

export interface AudioPlayer {
  /** Starts loading `source`. `play` and `seekTo` may be called before it has loaded. */
  load: (source: MediaSource) => void;
  play: () => void;
  pause: () => void;
  seekTo: (positionS: number) => void;
  /** Stops playback. No status is reported afterwards. */
  release: () => void;
}

export interface AudioService {
  createPlayer: (options: AudioPlayerOptions) => AudioPlayer;
}

export type HapticCue = 'inhale' | 'hold' | 'exhale' | 'finish' | 'selection';

export interface HapticsService {
  playCue: (cue: HapticCue) => void;
}

export interface ScreenService {
  /** Keeps the screen on until the returned function is called. */
  keepAwake: () => () => void;
  /** Hides the app's content in the app switcher. */
  setPrivacyEnabled: (isEnabled: boolean) => void;
}

export type AppActivity = 'active' | 'inactive' | 'background';

export interface LifecycleService {
  getActivity: () => AppActivity;
  subscribe: (listener: (activity: AppActivity) => void) => () => void;
}

export interface NetworkService {
  /** True until the system reports otherwise. */
  isOnline: () => boolean;
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

/** `unavailable` means that the phone has no passcode. */
export type AuthenticationOutcome = 'success' | 'cancelled' | 'failed' | 'unavailable';

export interface AuthenticationPrompt {
  promptMessage: string;
  /** The module's default is the English word, whatever the language of the phone. */
  cancelLabel: string;
}

export interface AuthenticationService {
  isAvailable: () => Promise<boolean>;
  /** Asks for biometrics, with the passcode as fallback. Always resolves. */
  authenticate: (prompt: AuthenticationPrompt) => Promise<AuthenticationOutcome>;
}

export interface MailService {
  /** Resolves with `unavailable` when there is no mail account or mail app. */
  composeMail: (mail: { subject: string; attachmentUri: string }) => Promise<'opened' | 'unavailable'>;
}

export interface SharingService {
  shareFile: (file: { uri: string; mimeType: string }) => Promise<void>;
}

export interface PickedDocument {
  sizeBytes: number;
  readText: () => Promise<string>;
}

export interface DocumentService {
  /** Resolves with null when the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
  /** Renders `html` on A4 pages and stores the PDF at `location`. */
  createPdf: (html: string, location: FileLocation) => Promise<void>;
}

export interface LinkService {
  /** Opens a tel:, sms: or https: URL. Resolves with false when no app handles it. */
  openUrl: (url: string) => Promise<boolean>;
}

export interface DeviceInfo {
  appVersion: string;
  /** ISO 639-1 codes in the user's order of preference. */
  languageCodes: string[];
  /** ISO 3166-1 alpha-2 code of the phone's region setting. */
  regionCode: string | null;
}

/** Mounted while the user picks a date. It calls either `onPick` or `onDismiss`. */
export interface DatePickerProps {
  label: string;
  value: IsoDate;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  locale: Locale;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onPick: (date: IsoDate) => void;
  onDismiss: () => void;
}

export interface DatePickerService {
  /** An `inline` picker is shown in the app's sheet; a `dialog` picker opens its own window. */
  presentation: 'inline' | 'dialog';
  Picker: ComponentType<DatePickerProps>;
}

/** Everything the app needs from the phone and the network. The entry point supplies it. */
export interface Services {
  audio: AudioService;
  authentication: AuthenticationService;
  communityApi: CommunityApi;
  contentApi: ContentApi;
  createId: () => string;
  datePicker: DatePickerService;
  deviceInfo: DeviceInfo;
  documents: DocumentService;
  files: FileStorage;
  haptics: HapticsService;
  lifecycle: LifecycleService;
  links: LinkService;
  mail: MailService;
  network: NetworkService;
  screen: ScreenService;
  sharing: SharingService;
  speech: SpeechService;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
}
