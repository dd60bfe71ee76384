/** Turns rows into one array for each key, the form in which `unnest` takes many rows in one statement. */
export const columnsOf = <Row>(rows: readonly Row[], keys: readonly (keyof Row)[]) =>
  keys.map((key) => rows.map((row) => row[key] ?? null));
