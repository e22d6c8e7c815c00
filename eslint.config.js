module.exports = require('@buscue/config/eslint');
