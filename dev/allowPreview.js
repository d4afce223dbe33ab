import cors from 'cors';

/** Lets the browser preview call a server. A tablet has no origin, so it needs no such leave. */
export const allowPreview = cors({
  origin: /^http:\/\/(localhost|127\.0\.0\.1|\[::1\]):\d+$/,
  exposedHeaders: '*',
});
