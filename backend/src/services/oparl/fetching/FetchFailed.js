import { SetupError } from '../../../errors.js';

const GONE = [404, 410];

/** An address did not give what it should. `status` is that of the HTTP answer, if one came. */
export class FetchFailed extends SetupError {
  constructor(url, reason, status = null) {
    super(`${url} ${reason}`);
    this.isGone = GONE.includes(status);
  }
}
