import type { MemberSession } from '@leeward/core';

import { createRequiredContext } from '../../../providers/createRequiredContext';

/** The children of a `Sheet` render outside this context, so read it in the component that renders the sheet. */
export const [MemberContext, useMember] = createRequiredContext<MemberSession>('MemberContext');
