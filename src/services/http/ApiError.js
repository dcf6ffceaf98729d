const UNREACHABLE = "Can't reach Cidou. Check your connection and try again.";
const UNEXPECTED = 'Something went wrong on our side. Try again in a moment.';

/** Every failed request. `message` is fit to show, and `isNetwork` means no reply came. */
export class ApiError extends Error {
  constructor({status, data} = {}) {
    super(status ? (data?.message ?? UNEXPECTED) : UNREACHABLE);
    this.name = 'ApiError';
    this.isNetwork = !status;
    this.status = status;
    this.code = data?.code;
    this.retryAfter = data?.retryAfter;
    this.data = data;
  }
}
