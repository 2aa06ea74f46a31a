interface CursorPaging {
  initialPageParam: string | undefined;
  getNextPageParam: (lastPage: { nextCursor: string | null }) => string | null;
}

export const CURSOR_PAGING: CursorPaging = {
  initialPageParam: undefined,
  getNextPageParam: ({ nextCursor }) => nextCursor,
};
