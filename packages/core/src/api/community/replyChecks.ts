import { ApiError } from '../apiError';

/** Returns a function that rejects JSON without `key`, such as a proxy's own reply, before it is cached. */
export function requireKey<Reply extends object>(key: keyof Reply & string): (reply: unknown) => Reply {
  return (reply) => {
    if (typeof reply === 'object' && reply !== null && key in reply) return reply as Reply;
    throw new ApiError({ code: 'invalid_reply', message: `The reply has no "${key}".` });
  };
}
