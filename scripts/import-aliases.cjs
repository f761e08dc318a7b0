// dependency-cruiser takes aliases in webpack's form. This is the app's `@/`, as in its tsconfig.json.
module.exports = { resolve: { alias: { '@': require('node:path').join(__dirname, '../frontend') } } };
