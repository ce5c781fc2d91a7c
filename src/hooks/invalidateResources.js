/** Refetches the queries whose key starts with a resource, or whose meta.relatedResources lists one. */
export function invalidateResources(queryClient, resources) {
  const isAffected = ({ queryKey, meta }) =>
    [queryKey[0], ...(meta?.relatedResources ?? [])].some((name) => resources.includes(name));
  return queryClient.invalidateQueries({ predicate: isAffected });
}
