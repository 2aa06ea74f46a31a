import type { ContentBundle } from '../domain/content';
import type { Locale } from '../domain/locale';

import { createHttpClient } from './httpClient';
import type { ApiSchemas } from './schemas';

/** These calls never carry a token or any other identifier. */
export interface ContentApi {
  /** Resolves with null when the server has nothing newer than `sinceVersion`. */
  getContent: (locale: Locale, sinceVersion: number) => Promise<ContentBundle | null>;
  sendFeedback: (feedback: ApiSchemas['ChapterFeedbackRequest']) => Promise<void>;
  getMediaUrl: (mediaPath: string) => string;
}

export function createContentApi(apiUrl: string): ContentApi {
  const sendRequest = createHttpClient(apiUrl);
  return {
    getContent: (locale, since) => sendRequest({ url: '/content', params: { locale, since } }),
    sendFeedback: (data) => sendRequest({ method: 'POST', url: '/content/feedback', data }),
    getMediaUrl: (mediaPath) => `${apiUrl.replace(/\/$/, '')}/${mediaPath}`,
  };
}
