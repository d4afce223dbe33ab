/** A file that cannot be published. The message completes "The file …", as in "is not a PDF". */
export class UnreadablePdf extends Error {}
