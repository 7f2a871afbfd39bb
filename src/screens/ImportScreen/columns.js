export const columnName = ({ index, header }, t) => header || t('imports.column', { number: index + 1 })

/** `options.columns` with one column given to a field, which any other column then gives up. */
export function withColumn(chosen = {}, index, field) {
  const others = Object.entries(chosen).map(([other, held]) => [other, held === field ? null : held])
  return { ...Object.fromEntries(others), [index]: field }
}
