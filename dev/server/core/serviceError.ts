import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

/** Thrown by a route to answer with the service's error body. */
export class ServiceError extends HTTPException {
  constructor(
    status: ContentfulStatusCode,
    typeKey: string,
    message: string,
    customProperties?: Record<string, unknown>,
  ) {
    const body = {
      $id: '1',
      innerException: null,
      message,
      typeKey,
      errorCode: 0,
      customProperties,
    };
    super(status, { message, res: Response.json(body, { status }) });
  }
}
