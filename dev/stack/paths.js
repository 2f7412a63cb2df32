const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');

module.exports = {CACHE_DIRECTORY, ROOT_DIRECTORY};
