import type { ReactNode } from 'react';

import { StorageNotice } from '../../../components/StorageNotice';
import { useStores } from '../../../providers/contexts';

export function DiaryStorageNotice(): ReactNode {
  const { diary, influences } = useStores();
  return <StorageNotice stores={[diary, influences]} />;
}
