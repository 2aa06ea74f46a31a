// These functions are serialised and run in the page, so they cannot use imports or module state.

declare global {
  interface Window {
    spokenTexts: string[];
    openedUrls: string[];
  }
}

/** Headless Chromium has no voices. */
export function installSpeechSynthesis(options: {
  voiceLanguages: string[];
  utteranceDurationMs: number;
}): void {
  let endTimer: ReturnType<typeof setTimeout> | undefined;
  window.spokenTexts = [];

  speechSynthesis.getVoices = () =>
    options.voiceLanguages.map((lang) => ({
      lang,
      name: lang,
      voiceURI: lang,
      default: false,
      localService: true,
    }));
  speechSynthesis.cancel = () => clearTimeout(endTimer);
  speechSynthesis.speak = (utterance) => {
    window.spokenTexts.push(utterance.text);
    utterance.dispatchEvent(new Event('start'));
    endTimer = setTimeout(() => utterance.dispatchEvent(new Event('end')), options.utteranceDurationMs);
  };
}

export function recordOpenedUrls(): void {
  window.openedUrls = [];
  window.open = (url) => {
    window.openedUrls.push(String(url));
    return null;
  };
}

export function setPageVisible(isVisible: boolean): void {
  Object.defineProperty(document, 'visibilityState', {
    value: isVisible ? 'visible' : 'hidden',
    configurable: true,
  });
  document.dispatchEvent(new Event('visibilitychange'));
}

export function areAssetsLoaded(): boolean {
  // A lazy image outside the viewport would never load.
  for (const image of document.images) image.loading = 'eager';
  return document.fonts.status === 'loaded' && [...document.images].every((image) => image.complete);
}

/** React Native's Animated writes inline styles, so the result changes while a transition runs. */
export function getInlineStyles(): string {
  return [...document.querySelectorAll('[style]')].map((element) => element.getAttribute('style')).join();
}
