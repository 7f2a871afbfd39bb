import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'

const SERVER_MAIN = fileURLToPath(new URL('../../server/main.js', import.meta.url))
const OUTPUT_KEPT = 100_000

/** A server in a process of its own, which sees only these settings. Rejects with its output if it exits instead of listening. */
export async function startServerProcess(environment, nodeArguments = [SERVER_MAIN]) {
  const child = spawn(process.execPath, nodeArguments, { env: environment })
  const kill = () => child.kill('SIGKILL')
  process.once('exit', kill)
  const exited = once(child, 'close').finally(() => process.off('exit', kill))

  let output = ''
  const url = await new Promise((resolve, reject) => {
    function hear(text) {
      if (output.length > OUTPUT_KEPT) return
      output += text
      const [, address] = output.match(/listening at (http:[^"\s]+)/) ?? []
      if (address) resolve(address)
    }
    child.stdout.on('data', hear)
    child.stderr.on('data', hear)
    exited.then(([code]) => reject(Object.assign(new Error(output), { code })))
  })

  return {
    url,
    pid: child.pid,
    output: () => output,

    /** Resolves with the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal)
      return (await exited)[0]
    }
  }
}
