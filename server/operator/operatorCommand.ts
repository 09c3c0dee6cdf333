import type { z } from 'zod';
import type { ServerContext } from '../context';
import { parseInput } from '../http/parseInput';

export interface OperatorCommand<Schema extends z.ZodObject = z.ZodObject> {
  /** Kebab case, such as `verify-club`. */
  name: string;
  summary: string;
  /** The positional arguments, in the order of the schema's keys. */
  parameters: Schema;
  /** Resolves to the text to print. */
  run(parameters: z.output<Schema>, context: ServerContext): Promise<string>;
}

export function defineOperatorCommand<Schema extends z.ZodObject>(
  command: OperatorCommand<Schema>,
): OperatorCommand<Schema> {
  return command;
}

function formatUsage(commands: OperatorCommand[]): string {
  const entries = commands.map(({ name, summary, parameters }) => {
    const placeholders = Object.entries(parameters.shape).map(
      ([key, schema]) =>
        schema.safeParse(undefined).success ? `[${key}]` : `<${key}>`,
    );
    return `  ${[name, ...placeholders].join(' ')}\n      ${summary}`;
  });
  return ['Usage: npm run operator -- <command>', ...entries].join('\n');
}

/** Runs the command that the first argument names, and resolves to its output. */
export async function runOperatorCommand(
  context: ServerContext,
  [name = 'help', ...values]: string[],
): Promise<string> {
  const commands = context.modules.flatMap(
    ({ operatorCommands = [] }) => operatorCommands,
  );
  if (name === 'help' || name === '--help') {
    return formatUsage(commands);
  }
  const command = commands.find(candidate => candidate.name === name);
  if (!command) {
    throw new Error(`Unknown command "${name}"\n${formatUsage(commands)}`);
  }
  const keys = Object.keys(command.parameters.shape);
  if (values.length > keys.length) {
    throw new Error(`Too many arguments\n${formatUsage([command])}`);
  }
  const input = Object.fromEntries(
    keys.map((key, index) => [key, values[index]]),
  );
  return command.run(parseInput(command.parameters, input, name), context);
}
