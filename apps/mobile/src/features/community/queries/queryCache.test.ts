import { createInMemoryServices } from '@leeward/dev/stand-ins/createInMemoryServices';
import { dehydrate } from '@tanstack/react-query';

import { createPersistOptions, createQueryClient, PERSISTED } from './queryCache';

test('only the first three pages of a list are persisted', async () => {
  const queryClient = createQueryClient();
  await queryClient.infiniteQuery({
    queryKey: ['threads'],
    queryFn: ({ pageParam }) => pageParam,
    initialPageParam: 1,
    getNextPageParam: (pageNumber: number) => pageNumber + 1,
    pages: 5,
    meta: PERSISTED,
  });

  const { queries } = dehydrate(queryClient, createPersistOptions(createInMemoryServices()).dehydrateOptions);

  expect(queries[0]?.state.data).toEqual({ pages: [1, 2, 3], pageParams: [1, 2, 3] });
});
