import { SetupError } from '../../errors.js';

/** Nothing was published. Each of `problems` is a line that names a record and a field. */
export class PublicationRefused extends SetupError {
  constructor(problems) {
    const count = problems.length === 1 ? '1 problem' : `${problems.length} problems`;
    super([`Nothing was published, because of ${count}:`, ...problems].join('\n  '));
    this.problems = problems;
  }
}
