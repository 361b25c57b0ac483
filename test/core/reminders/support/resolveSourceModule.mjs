/** A Node module hook that resolves the extensionless relative imports of src/ as ES modules. */
export async function resolve(specifier, context, nextResolve) {
  if (!specifier.startsWith('.')) return nextResolve(specifier, context);
  return { ...(await nextResolve(`${specifier}.js`, context)), format: 'module' };
}
