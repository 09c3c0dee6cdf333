import multipart from '@fastify/multipart';
import { idParamsSchema } from '../../src/contract/common';
import { uploadMedia } from '../../src/contract/media';
import { bindRoute } from '../http/bindRoute';
import type { ServerModule } from '../serverModule';
import { sendMediaFile } from './download';
import { deleteMediaFilesJob, deleteUserMediaJob } from './mediaFiles';
import { convertMediaRow, deleteUnusedMediaJob } from './mediaRows';
import { MULTIPART_LIMITS, receiveUpload } from './upload';

export const mediaModule: ServerModule = {
  routes: [
    bindRoute(uploadMedia, async ({ caller, fastifyRequest }, context) => {
      const row = await receiveUpload(context, caller.userId, fastifyRequest);
      return convertMediaRow(context, caller.userId, row);
    }),
  ],
  async configureApp(app, context) {
    await app.register(multipart, {
      limits: MULTIPART_LIMITS,
      throwFileSizeLimit: false,
    });
    app.addHook('onError', async (request, reply) => {
      // The unread rest of a refused upload would hold the connection open.
      if (request.isMultipart() && !request.raw.complete) {
        reply.header('connection', 'close');
      }
    });
    app.get(
      '/media/:id',
      {
        // The signature identifies the viewer, because image views and players send no token.
        config: { isPublic: true },
        schema: {
          summary:
            'Get a photo or video, or a byte range of it, by its signed URL',
          params: idParamsSchema,
        },
      },
      (request, reply) => sendMediaFile(context, request, reply),
    );
  },
  jobs: [deleteMediaFilesJob, deleteUserMediaJob, deleteUnusedMediaJob],
  onAccountDelete: (transaction, userId) =>
    deleteUserMediaJob.enqueue(transaction, { userId }),
};
