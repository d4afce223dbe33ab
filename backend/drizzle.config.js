export default {
  dialect: 'mysql',
  casing: 'snake_case',
  schema: './src/db/schema.js',
  out: './migrations',
};
