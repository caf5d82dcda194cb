export type ErrorDetails = Record<string, unknown>;

export interface ErrorBody {
  code: string;
  message: string;
  details: ErrorDetails;
}

/** A refusal. `message` is technical; the app words each `code` for users, using `details`. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly details: ErrorDetails;

  constructor(status: number, code: string, message: string, details: ErrorDetails = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, details: this.details };
  }
}

export class UnauthorizedError extends ApiError {
  constructor(code: string, message: string) {
    super(401, code, message);
  }
}

export class ForbiddenError extends ApiError {
  constructor(code: string, message: string, details?: ErrorDetails) {
    super(403, code, message, details);
  }
}

export class NotFoundError extends ApiError {
  constructor(resource: string, id: string) {
    super(404, 'not_found', `${resource} ${id} does not exist`, { resource, id });
  }
}

export class ConflictError extends ApiError {
  constructor(code: string, message: string, details?: ErrorDetails) {
    super(409, code, message, details);
  }
}

export class ValidationError extends ApiError {
  constructor(code: string, message: string, details?: ErrorDetails) {
    super(422, code, message, details);
  }
}
