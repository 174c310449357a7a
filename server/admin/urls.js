/** Returns `url`, a path with an optional query, with `parameters` set. A blank one is removed. */
export function buildUrl(url, parameters) {
  const { pathname, searchParams } = new URL(url, 'http://localhost');
  for (const [name, value] of Object.entries(parameters)) {
    if (value) searchParams.set(name, value);
    else searchParams.delete(name);
  }
  return searchParams.size > 0 ? `${pathname}?${searchParams}` : pathname;
}
