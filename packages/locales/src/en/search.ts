export default {
  errors: {
    BAD_CURSOR: "This page of results is no longer available. Search again.",
    SEARCH_IS_EMPTY: "Type something or choose a filter before you save a search.",
    TOO_MANY_SAVED_SEARCHES: "You can keep {{limit, integer}} saved searches. Delete one first.",
  },
  validation: {
    queryTooLong: "A search can have up to 200 characters.",
  },
  notices: {
    newMatches: {
      title: "New lots for “{{name}}”",
      body: "Newly listed and matching your saved search: {{count, integer}}.",
    },
  },
};
