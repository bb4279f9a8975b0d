import type { Command } from 'commander';

/** Ends a failed command with one line and exit code 1, in place of a stack trace. */
export function runCommand(command: Command): void {
  command.parseAsync().catch((error: NodeJS.ErrnoException) => {
    const reason =
      error.code === 'ECONNREFUSED'
        ? 'PostgreSQL does not answer at the given address'
        : error.message;
    command.error(`error: ${reason}`);
  });
}

export function requiredSetting(name: string): string {
  const value = process.env[name]?.trim();
  if (!value) {
    throw new Error(`set ${name} first`);
  }
  return value;
}
