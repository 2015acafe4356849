const Runtime = require('jest-runtime').default
const { Script } = require('node:vm')

/** @type {Map<string, { code: string, script: Script }>} */
const parsed = new Map()

/**
 * Jest reads and parses a module again for every test file, and for every restart that a test acts
 * out. A parsed script holds no state, so here it is kept, and the module is still run afresh.
 */
// @ts-expect-error Jest's types mark these methods as private.
module.exports = class extends Runtime {
  /** @type {Map<string, string>} */
  codeOfFiles = new Map()

  /** @type {(file: string, options?: { isInternalModule: boolean }) => string} */
  transformFile(file, options) {
    const key = `${Boolean(options?.isInternalModule)} ${file}`
    // @ts-expect-error As above.
    const code = this.codeOfFiles.get(key) ?? super.transformFile(file, options)
    this.codeOfFiles.set(key, code)
    return code
  }

  /** @type {(code: string, filename: string) => Script} */
  createScriptFromCode(code, filename) {
    const known = parsed.get(filename)
    if (known?.code === code) return known.script
    // @ts-expect-error As above.
    const script = new Script(this.wrapCodeInModuleWrapper(code), { filename })
    parsed.set(filename, { code, script })
    return script
  }
}
