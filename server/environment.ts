import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** A comma-separated environment variable. */
export const listVariableSchema = z
  .string()
  .transform(text => text.split(',').map(item => item.trim()))
  .pipe(z.array(z.string().min(1)));

/** An environment variable that holds the path of a file. */
export function createFileVariableSchema<Value>(
  description: string,
  parseFile: (content: Buffer) => Value,
): z.ZodType<Value, string> {
  return z.string().transform((filePath, context) => {
    try {
      return parseFile(readFileSync(filePath));
    } catch {
      context.addIssue(`must be the path of a readable ${description}`);
      return z.NEVER;
    }
  });
}

/** Validates environment variables; an empty one counts as unset. The error names variables, never values. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value),
    ),
    { error: issue => (issue.input === undefined ? 'is required' : undefined) },
  );
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `${String(path[0])}: ${message}`,
    );
    throw new Error(`Invalid settings. ${problems.join('; ')}`);
  }
  return result.data;
}

/** Parses a group of variables that is either complete or entirely unset. */
export function parseOptionalEnvironment<Schema extends z.ZodObject>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> | undefined {
  const isConfigured = Object.keys(schema.shape).some(
    name => environment[name],
  );
  return isConfigured ? parseEnvironment(schema, environment) : undefined;
}
