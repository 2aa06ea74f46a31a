import type { ReactNode } from 'react';

import { FieldError } from '../../../components/FieldError';

export function ActionError({ message }: { message: string | undefined }): ReactNode {
  return message !== undefined && <FieldError message={message} />;
}
