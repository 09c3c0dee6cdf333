import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { INPUT_LIMITS } from '../limits';
import { createNotFoundError, type ApiError } from './apiError';
import { sendError, sendParserError } from './errorHandler';
import { createLoggerOptions, type LogOptions } from './logging';
import { parseInput } from './parseInput';

/** Long enough for a video upload on a slow connection. */
const REQUEST_TIMEOUT_MS = 15 * 60_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface AppOptions {
  log: LogOptions;
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-* headers are trusted. */
  trustedProxies?: string[];
}

function configureValidation(app: FastifyInstance): void {
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiledSchema = z.compile(schema);
    // Parsing drops the properties that are outside the contract.
    return response => JSON.stringify(compiledSchema.parse(response));
  });
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart = 'body' }) => {
    const field = httpPart === 'querystring' ? 'query' : httpPart;
    const compiledSchema = z.compile(schema);
    return input => {
      try {
        return { value: parseInput(compiledSchema, input, field) };
      } catch (error) {
        return { error: error as ApiError };
      }
    };
  });
  // axios labels a POST without a body as a form, which Fastify would refuse with 415.
  app.addHook('onRequest', async ({ headers }) => {
    if (headers['content-length'] === '0') {
      delete headers['content-type'];
    }
  });
}

/** Node closes only the keep-alive connections that are idle when shutdown begins; later ones would delay it. */
function closeIdleConnectionsOnShutdown(app: FastifyInstance): void {
  let timer: NodeJS.Timeout | undefined;
  app.addHook('preClose', async () => {
    timer = setInterval(
      () => app.server.closeIdleConnections(),
      IDLE_CHECK_INTERVAL_MS,
    );
  });
  app.addHook('onClose', async () => clearInterval(timer));
}

async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Linecutter API', version: '1' },
      components: {
        securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: operation => {
      const { schema, url } = jsonSchemaTransform(operation);
      const security = operation.route.config?.isPublic
        ? []
        : [{ sessionToken: [] }];
      return { url, schema: { ...schema, security } };
    },
  });
}

/** Creates the Fastify instance, without routes. */
export async function createApp(options: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    logger: createLoggerOptions(options.log),
    trustProxy: options.trustedProxies ?? false,
    bodyLimit: INPUT_LIMITS.maxBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // The pool closes last, so requests that arrive during shutdown can be served.
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: sendParserError,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(createNotFoundError('Route'), request, reply),
  );
  configureValidation(app);
  closeIdleConnectionsOnShutdown(app);
  await registerOpenApi(app);
  return app;
}
