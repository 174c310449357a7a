import { LogController } from 'fastify';

/** Logs one line per request, where Fastify's default is two. */
export class RequestLogController extends LogController {
  incomingRequest() {}

  requestCompleted(error, request, reply) {
    const { statusCode, elapsedTime } = reply;
    const details = { req: request, statusCode, durationMs: Math.round(elapsedTime) };
    if (error) request.log.error({ ...details, err: error }, 'Sending the reply failed');
    else request.log.info(details, 'Request completed');
  }
}
