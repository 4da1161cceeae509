import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { resolve } from 'node:path'

const COMMAND = resolve('dist/server/set-tracker.js')

type Environment = Record<string, string>

export interface CommandResult {
  exitCode: number
  stdout: string
  stderr: string
}

export interface ServerProcess {
  url: string
  pid: number
  output: () => string
  /** The newest console sign-in code for an address, once the server has printed one. */
  takeCode: (email: string) => Promise<string>
  /** Signs in through the API, and gives the token. */
  signIn: (email: string) => Promise<string>
  stop: (signal?: NodeJS.Signals) => Promise<void>
}

/** Runs the built `set-tracker` to its end. */
export function runCommand(args: string[], environment: Environment): Promise<CommandResult> {
  return new Promise((finish) => {
    const options = { env: { PATH: process.env.PATH, ...environment }, maxBuffer: Infinity }
    const child = execFile(process.execPath, [COMMAND, ...args], options, (_, stdout, stderr) =>
      finish({ exitCode: child.exitCode ?? 1, stdout, stderr }),
    )
  })
}

/** What a command that must succeed printed. */
export async function outputOf(args: string[], environment: Environment): Promise<string> {
  const { exitCode, stdout, stderr } = await runCommand(args, environment)
  if (exitCode !== 0) throw new Error(stderr)
  return stdout
}

/** Starts the built `set-tracker serve` on a free port, for tests and benchmarks. */
export async function startServer(environment: Environment): Promise<ServerProcess> {
  const child = spawn(process.execPath, [COMMAND, 'serve'], {
    env: { PATH: process.env.PATH, PORT: '0', ...environment },
  })
  const exited = once(child, 'close')
  let output = ''
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text))

  async function printed(find: () => string | undefined): Promise<string> {
    const failure = exited.then(() => 'exited')
    for (let found = find(); ; found = find()) {
      if (found) return found
      if ((await Promise.race([once(child.stdout, 'data'), failure])) === 'exited') {
        throw new Error(`The server exited:\n${output}`)
      }
    }
  }

  const url = await printed(() => /running at (\S+)/.exec(output)?.[1])
  const codesTaken = new Map<string, number>()

  function takeCode(email: string): Promise<string> {
    return printed(() => {
      const codes = output.split(`Sign-in code for ${email}: `).slice(1)
      if (codes.length <= (codesTaken.get(email) ?? 0)) return undefined
      codesTaken.set(email, codes.length)
      return codes.at(-1)?.slice(0, 6)
    })
  }

  async function post(path: string, body: object): Promise<unknown> {
    const headers = { 'content-type': 'application/json' }
    const reply = await fetch(`${url}/api${path}`, {
      method: 'POST',
      headers,
      body: JSON.stringify(body),
    })
    if (!reply.ok) throw new Error(`${path} answered ${reply.status}: ${await reply.text()}`)
    return reply.json()
  }

  return {
    url,
    pid: child.pid ?? 0,
    output: () => output,
    takeCode,
    async signIn(email) {
      await post('/auth/code', { email })
      const session = await post('/auth/verify', { email, code: await takeCode(email) })
      return (session as { token: string }).token
    },
    async stop(signal = 'SIGTERM') {
      child.kill(signal)
      await exited
    },
  }
}
