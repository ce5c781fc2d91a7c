/** Returns whether a query's key starts with a resource, or its meta.relatedResources lists one. */
export function isAffectedBy({ queryKey, meta }, resources) {
  return [queryKey[0], ...(meta?.relatedResources ?? [])].some((name) => resources.includes(name));
}

export function invalidateResources(queryClient, resources) {
  return queryClient.invalidateQueries({ predicate: (query) => isAffectedBy(query, resources) });
}
