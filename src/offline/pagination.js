/** Options of an infinite query over `{items, nextCursor}` pages; `data` is the flat items. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  select: ({ pages }) => pages.flatMap((page) => page.items),
};
