import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { type Stack, type StackOptions, startStack } from '@/dev/stack/stack';

/** Runs `action` with a stack on free ports, then stops the stack and deletes its data. */
export async function withTemporaryStack<Result>(
  options: Omit<StackOptions, 'directory'>,
  action: (stack: Stack) => Promise<Result>,
) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'yardlight-'));
  const stack = await startStack({ ...options, directory });
  try {
    return await action(stack);
  } finally {
    await stack.stop();
    await rm(directory, { recursive: true, force: true });
  }
}
