type Row = Record<string, unknown>;

/** A list of records with their shared field names stated once, which halves its JSON. */
type PackedData = { fields: string[]; rows: unknown[][] } | { data: unknown };

function isRecord(value: unknown): value is Row {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Packs a list of records that all have the same fields, and wraps any other `data` unchanged. */
export function packRows(data: unknown): PackedData {
  if (!Array.isArray(data) || !data.every(isRecord)) return { data };
  const fields = Object.keys(data[0] ?? {});
  const fieldList = fields.join();
  if (data.some((row) => Object.keys(row).join() !== fieldList)) return { data };
  return { fields, rows: data.map(Object.values) };
}

export function unpackRows(packed: PackedData): unknown {
  if ('data' in packed) return packed.data;
  return packed.rows.map((values) =>
    Object.fromEntries(packed.fields.map((field, index) => [field, values[index]])),
  );
}
