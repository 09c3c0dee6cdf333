import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { createForbiddenError } from '../../server/http/apiError';
import { bindRoute } from '../../server/http/bindRoute';
import { createPage, decodeCursor } from '../../server/http/pagination';
import { defineQueuedJob } from '../../server/jobs/job';
import { SERVER_MODULES } from '../../server/modules';
import { defineOperatorCommand } from '../../server/operator/operatorCommand';
import type { ServerModule } from '../../server/serverModule';
import { deleteUser } from '../../server/users/deleteUser';
import { emptyResponseSchema } from '../../src/contract/common';
import { defineRoute } from '../../src/contract/route';
import { getCurrentUser } from '../../src/contract/users';
import { setUpTestServer } from './harness';

const write = jest.fn();
const runJob = jest.fn();
const onAccountDelete = jest.fn();

const writeRoute = defineRoute({
  method: 'POST',
  path: '/sample',
  summary: 'Sample',
  response: emptyResponseSchema,
});
const sampleJob = defineQueuedJob(
  'sample',
  z.object({ count: z.int() }),
  payload => runJob(payload),
);
const sampleModule: ServerModule = {
  routes: [
    bindRoute(writeRoute, async ({ writeOnce }) => {
      await writeOnce(write);
      return {};
    }),
  ],
  jobs: [sampleJob],
  operatorCommands: [
    defineOperatorCommand({
      name: 'repeat-text',
      summary: 'Repeat a text',
      parameters: z.object({
        text: z.string(),
        count: z.coerce.number().default(2),
      }),
      run: async ({ text, count }) => text.repeat(count),
    }),
  ],
  onAccountDelete,
};
const server = setUpTestServer({
  modules: [...SERVER_MODULES, sampleModule],
  log: { level: 'silent' },
});

beforeEach(() => jest.resetAllMocks());

describe('writeOnce', () => {
  test('runs once for concurrent repeats', async () => {
    const archer = await server.signUp();
    const input = { idempotencyKey: randomUUID() };

    await Promise.all([1, 2, 3, 4].map(() => archer.call(writeRoute, input)));

    expect(write).toHaveBeenCalledTimes(1);
  });

  test('does not record the key of a failed write', async () => {
    const archer = await server.signUp();
    const input = { idempotencyKey: randomUUID() };
    write.mockRejectedValueOnce(createForbiddenError('Not a member'));

    await archer.send(writeRoute, input);
    await archer.call(writeRoute, input);

    expect(write).toHaveBeenCalledTimes(2);
  });
});

test("an unexpected error's message is not sent", async () => {
  write.mockRejectedValueOnce(new Error('internal detail'));

  const { body } = await (await server.signUp()).send(writeRoute);

  expect(body).toEqual({
    error: { key: 'errors.internal', message: 'Internal server error' },
  });
});

test('a failed deletion hook keeps the account', async () => {
  const archer = await server.signUp();
  onAccountDelete.mockRejectedValueOnce(new Error('hook failed'));

  await expect(deleteUser(server.context, archer.userId)).rejects.toThrow(
    'hook failed',
  );

  expect((await archer.send(getCurrentUser)).status).toBe(200);
});

describe('jobs', () => {
  test('a job of a rolled-back transaction does not run', async () => {
    const transaction = await server.db.startTransaction().execute();
    await sampleJob.enqueue(transaction, { count: 1 });
    await transaction.rollback().execute();
    await sampleJob.enqueue(server.db, { count: 2 });

    await server.runQueuedJobs();

    expect(runJob.mock.calls).toEqual([[{ count: 2 }]]);
  });

  test('the worker runs a queued job', async () => {
    const payload = new Promise(resolve => runJob.mockImplementation(resolve));
    server.startJobWorker();

    await sampleJob.enqueue(server.db, { count: 3 });

    expect(await payload).toEqual({ count: 3 });
  });
});

describe('operator commands', () => {
  test('take positional arguments', async () => {
    expect(await server.runOperatorCommand('repeat-text', 'X', '3')).toBe(
      'XXX',
    );
  });

  test('name a missing argument', async () => {
    await expect(server.runOperatorCommand('repeat-text')).rejects.toThrow(
      'repeat-text.text',
    );
  });

  test('answer an unknown name with the usage', async () => {
    await expect(server.runOperatorCommand('unknown')).rejects.toThrow(
      'repeat-text <text> [count]',
    );
  });
});

describe('createPage', () => {
  test("encodes the last item's key when a further row exists", () => {
    const { items, nextCursor } = createPage([10, 9, 8], 2, value => [value]);

    expect([items, decodeCursor(z.tuple([z.int()]), nextCursor!)]).toEqual([
      [10, 9],
      [9],
    ]);
  });

  test('has no cursor on a full last page', () => {
    expect(createPage([10, 9], 2, value => [value]).nextCursor).toBeNull();
  });
});
