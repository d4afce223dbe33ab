/** The answers that each type of task takes. */
export const TASK_RESPONSES = {
  cosign: ['signed'],
  circulation: ['yes', 'no', 'abstain'],
  minutesApproval: ['approved', 'objected'],
};

export const MAX_COMMENT_LENGTH = 4000;

/** An objection is of no use to the administration without its reason. */
export function lacksComment({ response, comment }) {
  return response === 'objected' && !comment?.trim();
}
