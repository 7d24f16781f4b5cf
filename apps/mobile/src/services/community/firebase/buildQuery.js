/** Converts a shared query spec to a query. `sdk` is the module that created `firestore`. */
export function buildQuery(sdk, firestore, { path, filters, order }, ...constraints) {
  return sdk.query(
    sdk.collection(firestore, path),
    ...filters.map((filter) => sdk.where(...filter)),
    ...(order ? [sdk.orderBy(...order)] : []),
    ...constraints,
  );
}
