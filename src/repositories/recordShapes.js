// Predicates that tell a well-formed stored value from a corrupt one.

export function isPlainObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** `types` maps each required property to its `typeof`. */
export function hasShape(value, types) {
  return (
    isPlainObject(value) && Object.keys(types).every((name) => typeof value[name] === types[name])
  );
}

export function isArrayOfShape(value, types) {
  return Array.isArray(value) && value.every((item) => hasShape(item, types));
}
