const { transformSync } = require('esbuild')

module.exports = {
  /** @type {(source: string, path: string) => { code: string }} */
  process: (source, path) =>
    transformSync(source, {
      loader: 'ts',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      sourcefile: path,
      sourcemap: 'inline',
    }),
}
