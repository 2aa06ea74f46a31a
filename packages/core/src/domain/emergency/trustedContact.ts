import { z } from 'zod/v3';

import { isPhoneNumber } from './phoneNumber';

export const MAX_CONTACT_FIELD_LENGTH = 40;

export const trustedContactSchema = z.object({
  name: z.string().min(1).max(MAX_CONTACT_FIELD_LENGTH),
  number: z.string().max(MAX_CONTACT_FIELD_LENGTH).refine(isPhoneNumber),
});

export type TrustedContact = z.infer<typeof trustedContactSchema>;
