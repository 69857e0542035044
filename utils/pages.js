export const rowsOf = data => data?.pages.flatMap(page => page.rows) ?? [];
