import { ApiError, type ApiSchemas } from '@leeward/core';
import { useState } from 'react';

import { useServices } from '../../../providers/contexts';

type Feedback = ApiSchemas['ChapterFeedbackRequest'];
type FeedbackFailure = 'offline' | 'throttled' | 'failed';

interface FeedbackSender {
  sendFeedback: (feedback: Feedback) => void;
  isSending: boolean;
  failure: FeedbackFailure | null;
}

function classifyFailure(error: unknown): FeedbackFailure {
  const code = error instanceof ApiError ? error.details.code : null;
  if (code === 'rate_limited') return 'throttled';
  return code === 'offline' ? 'offline' : 'failed';
}

export function useSendFeedback(onSent: () => void): FeedbackSender {
  const { contentApi } = useServices();
  const [isSending, setIsSending] = useState(false);
  const [failure, setFailure] = useState<FeedbackFailure | null>(null);

  function sendFeedback(feedback: Feedback): void {
    setIsSending(true);
    setFailure(null);
    void contentApi
      .sendFeedback(feedback)
      .then(onSent, (error: unknown) => setFailure(classifyFailure(error)))
      .finally(() => setIsSending(false));
  }

  return { sendFeedback, isSending, failure };
}
