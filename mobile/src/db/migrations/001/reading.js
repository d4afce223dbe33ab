export const READING_TABLES = '';
