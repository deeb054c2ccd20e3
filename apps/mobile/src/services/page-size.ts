/** How many items the first page of a list has. */
export const PAGE_SIZE = 24;
