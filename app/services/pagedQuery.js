/** An endpoint for a list that comes as `{[name]: items, next}`. */
export const pagedQuery = (build, name, requestFor) =>
  build.infiniteQuery({
    infiniteQueryOptions: { initialPageParam: '', getNextPageParam: ({ next }) => next },
    query({ queryArg, pageParam: after }) {
      const { url, params } = requestFor(queryArg);
      return { url, params: { ...params, after } };
    },
    transformResponse: (page) => ({ items: page[name], next: page.next }),
    providesTags: ['business'],
  });

export const itemsOf = (data) => data?.pages.flatMap(({ items }) => items);
