import type { ApiSchemas, ContentApi, ContentBundle, Locale } from '@leeward/core';

import type { ApiConnection } from './connection';

export interface InMemoryContentApi extends ContentApi {
  contentRequests: { locale: Locale; sinceVersion: number }[];
  receivedFeedback: ApiSchemas['ChapterFeedbackRequest'][];
  /** Until a bundle is published for a language, the app's own content counts as current. */
  publishBundle: (bundle: ContentBundle) => void;
}

export function createInMemoryContentApi(connection: ApiConnection): InMemoryContentApi {
  const bundles = new Map<Locale, ContentBundle>();
  const contentRequests: InMemoryContentApi['contentRequests'] = [];
  const receivedFeedback: InMemoryContentApi['receivedFeedback'] = [];

  return {
    contentRequests,
    receivedFeedback,
    publishBundle: (bundle) => {
      bundles.set(bundle.locale, bundle);
    },
    getContent: (locale, sinceVersion) => {
      contentRequests.push({ locale, sinceVersion });
      return connection.sendRequest(() => {
        const bundle = bundles.get(locale);
        return bundle && bundle.version > sinceVersion ? bundle : null;
      });
    },
    sendFeedback: (feedback) =>
      connection.sendRequest(() => {
        receivedFeedback.push(feedback);
      }),
    getMediaUrl: (mediaPath) => `https://server.invalid/${mediaPath}`,
  };
}
