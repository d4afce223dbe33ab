/** Set `isEnrolled`, and `answer` to `success`, `cancelled`, `failed` or a promise of one. */
export function createBiometricsStandIn() {
  const standIn = {
    isEnrolled: true,
    answer: 'success',
    promptCount: 0,
    isAvailable: async () => standIn.isEnrolled,
    async prompt() {
      standIn.promptCount += 1;
      return standIn.isEnrolled ? standIn.answer : 'failed';
    },
  };
  return standIn;
}
