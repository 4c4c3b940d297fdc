import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { isPortOpen, isUrlOk } from './network';
import { waitFor } from './wait';

const runningChildren = new Set<ChildProcess>();
process.on('exit', () => runningChildren.forEach((child) => child.kill('SIGKILL')));

export type Environment = Record<string, string | undefined>;

interface ProcessOptions {
  command: string;
  args: string[];
  /** A program and its arguments that run `command`, such as a tracer. */
  commandPrefix?: string[];
  environment?: Environment;
  /** Receives standard output and standard error, across restarts. */
  logPath: string;
  /** `start` resolves once the process accepts connections on this loopback port. */
  port?: number;
  /** `start` resolves once this URL answers with a 2xx status. */
  readinessUrl?: string;
}

/** A child process that can be stopped and started again. It ends with this process. */
export class ManagedProcess {
  private child?: ChildProcess;
  private exit = Promise.resolve<number | null>(null);

  constructor(private readonly options: ProcessOptions) {}

  get pid() {
    return this.child?.pid;
  }

  async start() {
    const {
      command,
      args,
      commandPrefix = [],
      environment,
      logPath,
      port,
      readinessUrl,
    } = this.options;
    mkdirSync(path.dirname(logPath), { recursive: true });
    const logDescriptor = openSync(logPath, 'a');
    const [program = command, ...programArgs] = [...commandPrefix, command, ...args];
    const child = spawn(program, programArgs, {
      env: { ...process.env, ...environment },
      stdio: ['ignore', logDescriptor, logDescriptor],
    });
    closeSync(logDescriptor);
    await new Promise((resolve, reject) => child.on('spawn', resolve).on('error', reject));

    this.child = child;
    runningChildren.add(child);
    this.exit = new Promise((resolve) => child.on('exit', resolve));
    child.on('exit', () => runningChildren.delete(child));
    if (port) await this.waitWhileRunning(`port ${port}`, () => isPortOpen(port));
    if (readinessUrl) await this.waitWhileRunning('the readiness', () => isUrlOk(readinessUrl));
  }

  /** Returns the exit code, or null if a signal ended the process. */
  stop(signal: NodeJS.Signals = 'SIGTERM') {
    this.child?.kill(signal);
    return this.exit;
  }

  readLog() {
    return readFileSync(this.options.logPath, 'utf8');
  }

  /** Like `waitFor`, but fails with the end of the log as soon as the process exits. */
  waitWhileRunning<T>(description: string, poll: () => T | Promise<T>) {
    const name = path.basename(this.options.command);
    return waitFor(`${description} of ${name}`, () => {
      if (!this.child || !runningChildren.has(this.child)) {
        throw new Error(`${name} exited: ${this.readLog().slice(-2000).trim()}`);
      }
      return poll();
    });
  }
}

export async function startProcess(options: ProcessOptions) {
  const managedProcess = new ManagedProcess(options);
  await managedProcess.start();
  return managedProcess;
}

/** Runs a command to its end and returns its standard output. */
export async function runCommand(command: string, args: string[], environment: Environment = {}) {
  const { stdout } = await promisify(execFile)(command, args, {
    env: { ...process.env, ...environment },
    maxBuffer: Infinity,
  });
  return stdout.trim();
}
