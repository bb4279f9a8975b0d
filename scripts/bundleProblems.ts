import { DEV_COMPANIES } from '../dev/demo/companies';
import { DEV_PASSWORD } from '../dev/logins';

export interface Bundle {
  code: string;
  /** Each module's path from the project's root, with forward slashes. */
  modules: string[];
  bytecodeBytes: number;
}

const BYTECODE_LIMIT = 6_000_000;
const NEVER_SHIPPED = /^(dev|test|bench|server|scripts)\//;
const DEMO_LOGINS = [
  DEV_PASSWORD,
  ...DEV_COMPANIES.flatMap(({ staff }) => staff.map(({ email }) => email)),
];

export function megabytes(bytes: number): string {
  return `${(bytes / 1_000_000).toFixed(2)} MB`;
}

/** Every reason why this bundle may not be released. */
export function bundleProblems({
  code,
  modules,
  bytecodeBytes,
}: Bundle): string[] {
  const problems = [
    ...modules
      .filter(path => NEVER_SHIPPED.test(path))
      .map(path => `holds the module ${path}`),
    ...DEMO_LOGINS.filter(login => code.includes(login)).map(
      login => `holds the demo login ${login}`,
    ),
  ];
  if (bytecodeBytes >= BYTECODE_LIMIT) {
    problems.push(`is not under ${megabytes(BYTECODE_LIMIT)}`);
  }
  return problems;
}
